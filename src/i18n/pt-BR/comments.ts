import type { enComments } from '../en/comments';

export const ptBrComments: typeof enComments = {};
