import { buildCommentRows, mergeComments } from '../commentRows';

const REMOVED = { status: 'deleted', profileId: null };

/** The id 'a_1' is a reply to the comment 'a'. */
function buildComment(id, overrides = {}) {
  const parentId = id.includes('_') ? id.split('_')[0] : null;
  return { id, sortKey: id, parentId, status: 'visible', profileId: 'ana', ...overrides };
}

function describeRows(comments, overrides = {}) {
  const rows = buildCommentRows({
    comments: mergeComments(comments),
    unsentComments: [],
    nextCursor: null,
    isPinned: () => false,
    isProfileVisible: (profileId) => profileId !== 'blocked',
    ...overrides,
  });
  return rows.map(({ type, id }) =>
    type === 'comment' || type === 'nextPage' ? id : `${type} ${id}`,
  );
}

it('lists each thread before the next one', () => {
  expect(describeRows([buildComment('b'), buildComment('a_1'), buildComment('a')])).toEqual([
    'a',
    'a_1',
    'b',
  ]);
});

it('omits a comment whose later copy is removed', () => {
  expect(describeRows([buildComment('a'), buildComment('a', REMOVED)])).toEqual([]);
});

it.each([
  ['removed', REMOVED],
  ['blocked', { profileId: 'blocked' }],
])('shows a placeholder for a %s comment that has a reply', (_description, overrides) => {
  expect(describeRows([buildComment('a', overrides), buildComment('a_1')])).toEqual([
    'removed a',
    'a_1',
  ]);
});

it('shows no placeholder when the only reply is by a blocked profile', () => {
  const comments = [buildComment('a', REMOVED), buildComment('a_1', { profileId: 'blocked' })];

  expect(describeRows(comments)).toEqual([]);
});

it('shows only pinned threads beyond the loaded pages', () => {
  const comments = ['a', 'x', 'y', 'y_1'].map((id) => buildComment(id));

  const rows = describeRows(comments, { nextCursor: 'a', isPinned: ({ id }) => id === 'y_1' });

  expect(rows).toEqual(['a', 'nextPage', 'y', 'y_1']);
});

it('omits a reply whose thread is not loaded', () => {
  expect(describeRows([buildComment('a'), buildComment('y_1')])).toEqual(['a']);
});

it.each([
  ['at the end of its thread', 'a', ['a', 'unsent new', 'b']],
  ['last when its thread is not loaded', 'z', ['a', 'b', 'unsent new']],
])('lists an unsent reply %s', (_description, threadId, expected) => {
  const unsentComments = [{ id: 'new', replyTarget: { threadId } }];

  expect(describeRows([buildComment('a'), buildComment('b')], { unsentComments })).toEqual(
    expected,
  );
});
