import type { enLegal } from '../en/legal';

export const ptBrLegal: typeof enLegal = {};
