import type { enPosts } from '../en/posts';

export const ptBrPosts: typeof enPosts = {};
