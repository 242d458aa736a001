/**
 * Runs `operation` on all `items` at once, except that items with a lock key in common run in list
 * order. The Firestore emulator stalls for seconds when two transactions contend for a document.
 */
export async function runConcurrently<T>(
  items: T[],
  getLockKeys: (item: T) => string[],
  operation: (item: T) => Promise<unknown>,
): Promise<void> {
  const lastResultByKey = new Map<string, Promise<unknown>>();
  const results = items.map((item) => {
    const keys = getLockKeys(item);
    const previousResults = keys.map((key) => lastResultByKey.get(key));
    const result = Promise.all(previousResults).then(() => operation(item));
    for (const key of keys) lastResultByKey.set(key, result);
    return result;
  });
  await Promise.all(results);
}
