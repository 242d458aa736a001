import { appendOlderPage, mergeLatestPage } from '../pagedHistory';

const paging = { pageSize: 2, getTime: ({ time }) => time };
const buildItems = (...times) => times.map((time) => ({ id: `item${time}`, time }));

describe('mergeLatestPage', () => {
  const history = { items: buildItems(3, 2, 1), hasOlderItems: false };

  it('has no older items after a short page', () => {
    expect(mergeLatestPage(undefined, buildItems(1), paging).hasOlderItems).toBe(false);
  });

  it('keeps the items that have left the page', () => {
    expect(mergeLatestPage(history, buildItems(4, 3), paging)).toEqual({
      items: buildItems(4, 3, 2, 1),
      hasOlderItems: false,
    });
  });

  it('starts again when the page does not reach the loaded items', () => {
    expect(mergeLatestPage(history, buildItems(6, 5), paging)).toEqual({
      items: buildItems(6, 5),
      hasOlderItems: true,
    });
  });

  it('lists an item that has moved to the top once', () => {
    const page = [{ id: 'item1', time: 4 }, ...buildItems(3)];

    const { items } = mergeLatestPage(history, page, paging);

    expect(items.map(({ id }) => id)).toEqual(['item1', 'item3', 'item2']);
  });
});

describe('appendOlderPage', () => {
  const history = { items: buildItems(6, 5), hasOlderItems: true };

  it('ends the history at a short page', () => {
    expect(appendOlderPage(history, history.items[1], buildItems(4), 2)).toEqual({
      items: buildItems(6, 5, 4),
      hasOlderItems: false,
    });
  });

  it('ignores a page that was requested before the history started again', () => {
    const [previousCursor] = buildItems(2);

    expect(appendOlderPage(history, previousCursor, buildItems(1), 2)).toBe(history);
  });
});
