import { findBlockedTerm } from '@domain/blockedTerms';
import { AppError } from '@domain/errors';
import { blockedTermListReference } from '../core/collections';

/** Reads outside any transaction, so that public writes do not all lock one document. */
export async function rejectBlockedTerms(texts: string[]): Promise<void> {
  const terms = (await blockedTermListReference.get()).data()?.terms ?? [];
  for (const text of texts) {
    const term = findBlockedTerm(text, terms);
    if (term !== null) {
      throw new AppError('BLOCKED_TERM', `The text contains the blocked term '${term}'`, { term });
    }
  }
}
