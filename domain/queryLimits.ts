import { MAX_QUERY_DISJUNCTIONS } from './limits';

/** The security rules refuse a larger limit. A count up to this limit is billed as one read. */
export const MAX_QUERY_LIMIT = 1000;

/** Firestore's limit on filters plus sort orders, after it expands a query into disjunctions. */
const MAX_QUERY_COMPONENTS = 100;
/** One field, then the document id. */
const SORT_ORDER_COUNT = 2;

/** The most disjunctions that Firestore accepts in a sorted query with `filterCount` filters. */
export function getMaxDisjunctionCount(filterCount: number): number {
  const componentBound = Math.floor((MAX_QUERY_COMPONENTS - SORT_ORDER_COUNT) / filterCount);
  return Math.min(MAX_QUERY_DISJUNCTIONS, componentBound);
}
