import type { enComposer } from '../en/composer';

export const ptBrComposer: typeof enComposer = {};
