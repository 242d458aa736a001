import { getLegalDocument, type LegalDocument, type LegalDocumentId } from '@domain/legal';
import { useServices } from '@/contexts/ServicesContext';
import { useLanguage } from '@/hooks/useLanguage';

export function useLegalDocument(id: LegalDocumentId): LegalDocument {
  return getLegalDocument(id, useLanguage(), useServices().config);
}
