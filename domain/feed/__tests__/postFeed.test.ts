import { isPostCurrent, planPostQueries } from '../postFeed';

const NOW = 1000;

describe('isPostCurrent', () => {
  const post = {
    status: 'active',
    expiresAt: NOW + 1,
    filledAt: null,
    eventAt: null,
    engagement: null,
  };

  it.each([
    [{}, true],
    [{ expiresAt: NOW }, false],
    [{ filledAt: NOW - 1 }, false],
    [{ status: 'hidden' }, false],
    [{ eventAt: NOW + 1 }, true],
    [{ eventAt: NOW }, false],
    [{ eventAt: NOW, engagement: 'one_off' }, false],
    [{ eventAt: NOW, engagement: 'permanent' }, true],
  ])('for a post with %j is %s', (overrides, expected) => {
    expect(isPostCurrent({ ...post, ...overrides }, NOW)).toBe(expected);
  });
});

describe('planPostQueries', () => {
  const profileIds = Array.from({ length: 70 }, (_, index) => `profile-${index}`);
  const scope = { kind: 'authors', profileIds };

  it('puts each author in exactly one query', () => {
    const queries = planPostQueries({ scope, category: null }, NOW);

    expect(queries.flatMap(({ scopeValues }) => scopeValues)).toEqual(profileIds);
  });

  it('plans no query without authors', () => {
    const feed = { scope: { kind: 'authors', profileIds: [] }, category: null };

    expect(planPostQueries(feed, NOW)).toEqual([]);
  });

  // The emulator does not enforce Firestore's limit of 100 filters and sort orders.
  it.each([
    [null, [30, 30, 10]],
    ['promotion', [30, 30, 10]],
    ['gig_event', [24, 24, 22]],
  ])('splits 70 authors for the category %s into %j', (category, expectedCounts) => {
    const queries = planPostQueries({ scope, category }, NOW);

    expect(queries.map(({ scopeValues }) => scopeValues.length)).toEqual(expectedCounts);
  });
});
