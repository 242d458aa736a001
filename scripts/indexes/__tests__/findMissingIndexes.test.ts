import { findMissingIndexes } from '../findMissingIndexes';

function buildIndex(...fields) {
  return {
    collectionGroup: 'posts',
    queryScope: 'COLLECTION',
    fields: fields.map(([fieldPath, order]) => ({ fieldPath, order })),
  };
}

const declaredIndex = buildIndex(['status', 'ASCENDING'], ['createdAt', 'DESCENDING']);

it('accepts a declared index', () => {
  expect(findMissingIndexes([declaredIndex], [declaredIndex])).toEqual([]);
});

it('reports an index that is declared in the other direction only', () => {
  const requiredIndex = buildIndex(['status', 'ASCENDING'], ['createdAt', 'ASCENDING']);

  expect(findMissingIndexes([requiredIndex], [declaredIndex])).toEqual([requiredIndex]);
});

it('ignores the implicit __name__ suffix', () => {
  const requiredIndex = buildIndex(
    ['status', 'ASCENDING'],
    ['createdAt', 'DESCENDING'],
    ['__name__', 'DESCENDING'],
  );

  expect(findMissingIndexes([requiredIndex], [declaredIndex])).toEqual([]);
});
