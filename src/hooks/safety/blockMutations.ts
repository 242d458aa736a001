import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { BlockList } from '@domain/block';
import { showToast } from '@/components/ui/toast';
import { useServices } from '@/contexts/ServicesContext';
import { useAccountData, useActiveProfile } from '@/contexts/SessionContext';
import type { AccountData } from '@/database/accounts';
import { getAccountQueryKey } from '@/hooks/session/accountQueryKey';

export type BlockTarget = { id: string; name: string };
type BlockChange = { target: BlockTarget; action: 'block' | 'blockForAllProfiles' | 'unblock' };

function applyBlockChange(
  blockList: BlockList,
  profileId: string,
  { target, action }: BlockChange,
): BlockList {
  const { blockedIdsByProfileId } = blockList;
  const otherIds = (blockedIdsByProfileId[profileId] ?? []).filter((id) => id !== target.id);
  const blockedIds = action === 'unblock' ? otherIds : [...otherIds, target.id];
  return {
    ...blockList,
    blockedIdsByProfileId: { ...blockedIdsByProfileId, [profileId]: blockedIds },
  };
}

/** Blocks or unblocks as the active profile. The change shows at once, and a failure reverts it. */
export function useChangeBlock(): (change: BlockChange) => void {
  const { t } = useTranslation();
  const { api } = useServices();
  const queryClient = useQueryClient();
  const accountId = useAccountData().account.id;
  const profileId = useActiveProfile().id;

  function cacheBlockChange(change: BlockChange): void {
    queryClient.setQueryData<AccountData>(
      getAccountQueryKey(accountId),
      (data) => data && { ...data, blockList: applyBlockChange(data.blockList, profileId, change) },
    );
  }

  const { mutate } = useMutation({
    mutationFn({ target, action }: BlockChange) {
      const input = { profileId, otherProfileId: target.id };
      if (action === 'unblock') return api.unblockProfile(input);
      return api.blockProfile({ ...input, isForAllProfiles: action === 'blockForAllProfiles' });
    },
    onMutate: cacheBlockChange,
    onError: (_error, { target, action }) =>
      cacheBlockChange({ target, action: action === 'unblock' ? 'block' : 'unblock' }),
    onSuccess: (_result, { target: { name }, action }) =>
      showToast(t(action === 'unblock' ? 'safety.unblock.done' : 'safety.block.done', { name })),
  });
  return mutate;
}
