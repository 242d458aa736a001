import type { enAuth } from '../en/auth';

export const ptBrAuth: typeof enAuth = {};
