import type { ParsedInput } from '@domain/callables';
import { normalizeSearchText } from '@domain/text';
import { blockedTermListReference } from '../core/collections';
import { readDocument, runTransaction } from '../core/transaction';

/** Spellings that the filter treats as equal, such as "Pirâmide" and "piramide", are one entry. */
export function setBlockedTerm({ term, isBlocked }: ParsedInput<'setBlockedTerm'>): Promise<void> {
  return runTransaction(async (transaction) => {
    const list = await readDocument(transaction, blockedTermListReference);
    const otherTerms = (list?.terms ?? []).filter(
      (storedTerm) => normalizeSearchText(storedTerm) !== normalizeSearchText(term),
    );
    const terms = isBlocked ? [...otherTerms, term.toLowerCase()].sort() : otherTerms;
    transaction.set(blockedTermListReference, { terms });
  });
}
