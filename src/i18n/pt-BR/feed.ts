import type { enFeed } from '../en/feed';

export const ptBrFeed: typeof enFeed = {};
