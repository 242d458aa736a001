import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyView from '@/components/ui/EmptyView';
import ListSection from '@/components/ui/ListSection';
import { useDrafts } from '@/hooks/composer/useDrafts';
import DraftRow from './DraftRow';

/** The active profile's drafts, last saved first. */
export default function DraftList(): ReactElement {
  const { t } = useTranslation();
  const drafts = useDrafts();
  if (drafts.length === 0) {
    return (
      <EmptyView
        icon="draft"
        title={t('composer.noDraftsTitle')}
        message={t('composer.noDraftsMessage')}
        action={{
          label: t('composer.new.title'),
          icon: 'add',
          onPress: () => router.push('/compose'),
        }}
      />
    );
  }
  return (
    <ListSection hint={t('composer.draftsHint')}>
      {drafts.map((draft) => (
        <DraftRow key={draft.id} draft={draft} />
      ))}
    </ListSection>
  );
}
