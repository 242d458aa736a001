type IndexField = { fieldPath: string; order?: string; arrayConfig?: string };

export type CompositeIndex = { collectionGroup: string; queryScope: string; fields: IndexField[] };

/** Firestore appends `__name__` in the direction of the last field, so that suffix is implicit. */
export function removeImplicitNameField(fields: IndexField[]): IndexField[] {
  const [previousField, lastField] = fields.slice(-2);
  const isImplicit =
    lastField?.fieldPath === '__name__' &&
    lastField.order === (previousField?.order ?? 'ASCENDING');
  return isImplicit ? fields.slice(0, -1) : fields;
}

function getIndexKey({ collectionGroup, queryScope, fields }: CompositeIndex): string {
  const fieldKeys = removeImplicitNameField(fields).map(
    ({ fieldPath, order, arrayConfig }) => `${fieldPath} ${order ?? arrayConfig}`,
  );
  return [collectionGroup, queryScope, ...fieldKeys].join(', ');
}

export function findMissingIndexes(
  requiredIndexes: CompositeIndex[],
  declaredIndexes: CompositeIndex[],
): CompositeIndex[] {
  const declaredKeys = new Set(declaredIndexes.map(getIndexKey));
  return requiredIndexes.filter((index) => !declaredKeys.has(getIndexKey(index)));
}
