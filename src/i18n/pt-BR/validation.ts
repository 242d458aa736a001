import type { enValidation } from '../en/validation';

export const ptBrValidation: typeof enValidation = {};
