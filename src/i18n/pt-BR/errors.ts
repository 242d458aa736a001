import type { enErrors } from '../en/errors';

export const ptBrErrors: typeof enErrors = {};
