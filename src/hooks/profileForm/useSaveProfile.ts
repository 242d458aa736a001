import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import type { Profile } from '@domain/profile';
import { reduceLocationPrecision } from '@domain/profileFormValues';
import type { ProfileFormValues } from '@domain/profileSchema';
import { useServices } from '@/contexts/ServicesContext';
import { invalidatePostLists } from '@/hooks/posts/postCache';

export function useSaveProfile(
  profileId: string,
  isNewProfile: boolean,
): UseMutationResult<Profile, Error, ProfileFormValues> {
  const { api } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn(values) {
      const fields = reduceLocationPrecision(profileId, values);
      return isNewProfile
        ? api.createProfile({ newProfileId: profileId, fields })
        : api.updateProfile({ profileId, fields });
    },
    onSuccess() {
      // Posts carry a copy of their author's name and avatar.
      invalidatePostLists(queryClient);
    },
    meta: { isErrorShownInline: true },
  });
}
