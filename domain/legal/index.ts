import type { Language } from '../catalog';
import { accountDeletion } from './accountDeletion';
import { childSafety } from './childSafety';
import type { LegalDocument, Operator } from './legalDocument';
import { privacyPolicy } from './privacyPolicy';
import { support } from './support';
import { termsOfUse } from './termsOfUse';

export type { LegalDocument };

/** Each id is also the path of the document's page in the `web` function. */
const LEGAL_DOCUMENTS = {
  terms: termsOfUse,
  privacy: privacyPolicy,
  'child-safety': childSafety,
  'delete-account': accountDeletion,
  support,
};

export type LegalDocumentId = keyof typeof LEGAL_DOCUMENTS;

export const LEGAL_DOCUMENT_IDS = Object.keys(LEGAL_DOCUMENTS) as LegalDocumentId[];

export function getLegalDocument(
  id: LegalDocumentId,
  language: Language,
  operator: Operator,
): LegalDocument {
  return LEGAL_DOCUMENTS[id][language](operator);
}
