import fc from 'fast-check';
import { createMemoryFeedSource } from '../../../benchmarks/support/memoryFeedSource';
import { ReadMeter } from '../../../benchmarks/support/readMeter';
import { FEED_READ_BUDGET } from '../../limits';
import { NEWEST_FIRST, SOONEST_FIRST, sortFeedItems } from '../feedOrder';
import { readFeedPage } from '../feedPage';

/** Posts in newest-first order, each with its index in that order. */
function buildPosts(length) {
  return Array.from({ length }, (_, index) => ({
    id: `post-${index}`,
    createdAt: length - index,
    index,
  }));
}

function createFeed(postLists, order = NEWEST_FIRST) {
  const meter = new ReadMeter();
  const sources = postLists.map((posts) => createMemoryFeedSource(posts, order, meter));
  return {
    meter,
    readPage: (options) => readFeedPage({ sources, order, cursor: null, ...options }),
  };
}

/** Follows the cursors to the end, passing each through JSON as the offline cache does. */
async function readAllPages(feed, options) {
  const pages = [];
  let cursor = null;
  do {
    const previousReadCount = feed.meter.readCount;
    const page = await feed.readPage({ ...options, cursor });
    pages.push({ ...page, readCount: feed.meter.readCount - previousReadCount });
    cursor = JSON.parse(JSON.stringify(page.nextCursor));
  } while (cursor);
  return pages;
}

describe('readFeedPage with one source', () => {
  it('reads a full page in one round trip', async () => {
    const posts = buildPosts(100);
    const feed = createFeed([posts]);

    const page = await feed.readPage();

    expect(page.items).toEqual(posts.slice(0, 20));
    expect(feed.meter.roundTripCount).toBe(1);
  });

  it('has no next cursor when the source ends with the page', async () => {
    const page = await createFeed([buildPosts(20)]).readPage();

    expect(page).toMatchObject({ nextCursor: null, isBudgetExhausted: false });
  });

  it('refills a page that the predicate leaves short', async () => {
    const posts = buildPosts(100);
    const predicate = ({ index }) => index % 3 === 0;

    const page = await createFeed([posts]).readPage({ predicate });

    expect(page.items).toEqual(posts.filter(predicate).slice(0, 20));
  });

  it('stops at FEED_READ_BUDGET and reports it', async () => {
    const feed = createFeed([buildPosts(500)]);

    const page = await feed.readPage({ predicate: () => false });

    expect(feed.meter.readCount).toBe(FEED_READ_BUDGET);
    expect(page).toMatchObject({ items: [], isBudgetExhausted: true });
  });

  it('continues after the last read item once the budget was exhausted', async () => {
    const posts = buildPosts(300);
    const feed = createFeed([posts]);
    const predicate = ({ index }) => index === 250;
    const firstPage = await feed.readPage({ predicate });

    const secondPage = await feed.readPage({ predicate, cursor: firstPage.nextCursor });

    expect(secondPage.items).toEqual([posts[250]]);
  });

  it('drops a buffered item that no longer passes the predicate', async () => {
    const posts = buildPosts(22);
    const feed = createFeed([posts]);
    const { nextCursor } = await feed.readPage();

    const page = await feed.readPage({
      cursor: nextCursor,
      predicate: ({ index }) => index !== 20,
    });

    expect(page.items).toEqual([posts[21]]);
  });

  it('returns the same page when a cursor is used again', async () => {
    const feed = createFeed([buildPosts(100)]);
    const { nextCursor: cursor } = await feed.readPage();
    const firstAttempt = await feed.readPage({ cursor });

    expect(await feed.readPage({ cursor })).toEqual(firstAttempt);
  });
});

describe('readFeedPage with many sources', () => {
  it('returns an empty last page for no sources', async () => {
    const page = await createFeed([]).readPage();

    expect(page).toEqual({ items: [], nextCursor: null, isBudgetExhausted: false });
  });

  it('reads at most 40 items for the first page of 17 evenly active sources', async () => {
    const posts = buildPosts(1000);
    const feed = createFeed(
      Array.from({ length: 17 }, (_, sourceIndex) =>
        posts.filter(({ index }) => index % 17 === sourceIndex),
      ),
    );

    await feed.readPage();

    expect(feed.meter.readCount).toBeLessThanOrEqual(40);
  });
});

describe('readFeedPage across all pages', () => {
  // Few distinct times, so that ties cross sources and pages.
  const postArbitrary = fc.record({
    createdAt: fc.nat(20),
    eventAt: fc.nat(20),
    isVisible: fc.boolean(),
  });
  const scenarioArbitrary = fc.record({
    postLists: fc.array(fc.array(postArbitrary, { maxLength: 30, size: 'max' }), { maxLength: 17 }),
    order: fc.constantFrom(NEWEST_FIRST, SOONEST_FIRST),
    pageSize: fc.integer({ min: 1, max: 20 }),
    readBudget: fc.integer({ min: 1, max: 60 }),
  });

  function assertForEachScenario(assertion) {
    return fc.assert(
      fc.asyncProperty(scenarioArbitrary, async ({ postLists, order, ...options }) => {
        const identifiedLists = postLists.map((posts, listIndex) =>
          posts.map((post, index) => ({ ...post, id: `${index}-${listIndex}` })),
        );
        const predicate = ({ isVisible }) => isVisible;
        const feed = createFeed(identifiedLists, order);
        assertion({
          ...options,
          pages: await readAllPages(feed, { ...options, predicate }),
          expectedItems: sortFeedItems(order, identifiedLists.flat().filter(predicate)),
        });
      }),
      { seed: 7, numRuns: 100 },
    );
  }

  it('returns every matching item once and in order', () =>
    assertForEachScenario(({ pages, expectedItems }) => {
      expect(pages.flatMap(({ items }) => items)).toEqual(expectedItems);
    }));

  it('never exceeds the read budget', () =>
    assertForEachScenario(({ pages, readBudget }) => {
      expect(Math.max(...pages.map(({ readCount }) => readCount))).toBeLessThanOrEqual(readBudget);
    }));

  it('returns a short page before the last only when the budget is exhausted', () =>
    assertForEachScenario(({ pages, pageSize }) => {
      for (const page of pages.slice(0, -1)) {
        expect(page.isBudgetExhausted).toBe(page.items.length < pageSize);
      }
    }));
});
