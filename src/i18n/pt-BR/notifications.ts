import type { enNotifications } from '../en/notifications';

export const ptBrNotifications: typeof enNotifications = {};
