import type { enProfiles } from '../en/profiles';

export const ptBrProfiles: typeof enProfiles = {};
