import { useIsFocused } from 'expo-router';
import { z } from 'zod';
import type { ModerationNotice } from '@domain/moderation';
import type { EpochMs } from '@domain/time';
import type { ListState } from '@/components/ui/listState';
import { useServices } from '@/contexts/ServicesContext';
import { useAccountData } from '@/contexts/SessionContext';
import { createModerationNoticeSource } from '@/database/moderationNotices';
import { useLiveHistory } from '@/hooks/queries/useLiveHistory';
import { useLiveQuery } from '@/hooks/queries/useLiveQuery';
import type { LocalEntry } from '@/services/localStore';

const NOTICE_PAGE_SIZE = 20;

/** `createdAt` of the newest notice that the user has viewed on this device. */
export const lastViewedNoticeEntry: LocalEntry<EpochMs> = {
  key: 'lastViewedModerationNoticeAt',
  schema: z.number(),
  defaultValue: 0,
};

/** Of any of the account's profiles. Undefined when there is none. */
export function useLatestModerationNotice(): ModerationNotice | undefined {
  const { firestore } = useServices();
  const { profileIds } = useAccountData().account;
  return useLiveQuery({
    queryKey: ['latestModerationNotice', profileIds],
    subscribe: createModerationNoticeSource(firestore, profileIds, 1).subscribeToLatestPage,
  }).data?.[0];
}

export function useModerationNotices(): ListState<ModerationNotice> {
  const { firestore } = useServices();
  const { profileIds } = useAccountData().account;
  return useLiveHistory({
    queryKey: ['moderationNotices', profileIds],
    source: createModerationNoticeSource(firestore, profileIds, NOTICE_PAGE_SIZE),
    isListening: useIsFocused(),
  });
}
