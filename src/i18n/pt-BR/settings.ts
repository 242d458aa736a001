import type { enSettings } from '../en/settings';

export const ptBrSettings: typeof enSettings = {};
