import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { LEGAL_DOCUMENT_IDS, type LegalDocumentId } from '@domain/legal';
import LegalSections from '@/components/settings/LegalSections';
import ScrollScreen from '@/components/ui/ScrollScreen';
import { useLegalDocument } from '@/hooks/settings/useLegalDocument';
import UnknownLinkScreen from '../UnknownLinkScreen';

function LegalDocumentView({ id }: { id: LegalDocumentId }): ReactElement {
  const { title, sections } = useLegalDocument(id);
  return (
    <ScrollScreen title={title} hasBanners={false}>
      <LegalSections sections={sections} />
    </ScrollScreen>
  );
}

export default function LegalDocumentScreen(): ReactElement {
  const params = useLocalSearchParams<{ id: string }>();
  const id = LEGAL_DOCUMENT_IDS.find((documentId) => documentId === params.id);
  return id ? <LegalDocumentView id={id} /> : <UnknownLinkScreen />;
}
