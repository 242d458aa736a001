import type { enChat } from '../en/chat';

export const ptBrChat: typeof enChat = {};
