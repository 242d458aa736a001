import { NEWEST_FIRST, SOONEST_FIRST, sortFeedItems } from '../feedOrder';

function getSortedIds(order, items) {
  return sortFeedItems(order, items).map(({ id }) => id);
}

describe('sortFeedItems', () => {
  it('puts the latest createdAt first for NEWEST_FIRST', () => {
    const posts = [
      { id: 'old', createdAt: 1 },
      { id: 'new', createdAt: 2 },
    ];

    expect(getSortedIds(NEWEST_FIRST, posts)).toEqual(['new', 'old']);
  });

  it('puts the earliest eventAt first for SOONEST_FIRST', () => {
    const gigs = [
      { id: 'later', eventAt: 2 },
      { id: 'sooner', eventAt: 1 },
    ];

    expect(getSortedIds(SOONEST_FIRST, gigs)).toEqual(['sooner', 'later']);
  });

  it('orders equal times by id bytes in the same direction', () => {
    const posts = ['a', 'B', 'c'].map((id) => ({ id, createdAt: 1 }));

    expect(getSortedIds(NEWEST_FIRST, posts)).toEqual(['c', 'a', 'B']);
  });
});
