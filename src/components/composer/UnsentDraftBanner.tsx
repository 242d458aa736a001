import type { ReactElement } from 'react';
import ListSection from '@/components/ui/ListSection';
import { useDrafts } from '@/hooks/composer/useDrafts';
import DraftRow from './DraftRow';

/** The active profile's posts that are being sent or have failed. Renders nothing without any. */
export default function UnsentDraftBanner(): ReactElement | null {
  const unsentDrafts = useDrafts().filter(({ isUnsent }) => isUnsent);
  if (unsentDrafts.length === 0) return null;
  return (
    <ListSection>
      {unsentDrafts.map((draft) => (
        <DraftRow key={draft.id} draft={draft} />
      ))}
    </ListSection>
  );
}
