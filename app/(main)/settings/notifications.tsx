export { default } from '@/screens/notifications/NotificationSettingsScreen';
