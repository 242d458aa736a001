import type { enNetwork } from '../en/network';

export const ptBrNetwork: typeof enNetwork = {};
