import { useEffect } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { useAccountData } from '@/contexts/SessionContext';
import { deleteDraft } from '@/services/drafts/draftMedia';
import { readDrafts } from '@/services/drafts/draftStorage';

/** Deletes the drafts of a profile that was deleted on any device. Mount it once. */
export function useOrphanedDraftCleanup(): void {
  const services = useServices();
  const { profileIds } = useAccountData().account;
  useEffect(() => {
    for (const draft of readDrafts(services.localStore)) {
      if (!profileIds.includes(draft.profileId)) deleteDraft(services, draft.id);
    }
  }, [services, profileIds]);
}
