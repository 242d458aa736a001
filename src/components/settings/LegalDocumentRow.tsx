import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ListRow from '@/components/ui/ListRow';

const ICON_NAMES = { terms: 'document', privacy: 'privacy', 'child-safety': 'moderation' } as const;

export default function LegalDocumentRow({ id }: { id: keyof typeof ICON_NAMES }): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={ICON_NAMES[id]}
      title={t(`legal.documents.${id}`)}
      onPress={() => router.navigate(`/legal/${id}`)}
    />
  );
}
