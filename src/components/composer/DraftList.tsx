import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ListSection from '@/components/ui/ListSection';
import { useDrafts } from '@/hooks/composer/useDrafts';
import DraftRow from './DraftRow';

/** The active profile's drafts, last saved first. */
export default function DraftList({ emptyView }: { emptyView: ReactElement }): ReactElement {
  const { t } = useTranslation();
  const drafts = useDrafts();
  if (drafts.length === 0) return emptyView;
  return (
    <ListSection hint={t('composer.draftsHint')}>
      {drafts.map((draft) => (
        <DraftRow key={draft.id} draft={draft} />
      ))}
    </ListSection>
  );
}
