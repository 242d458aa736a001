import type { enSafety } from '../en/safety';

export const ptBrSafety: typeof enSafety = {};
