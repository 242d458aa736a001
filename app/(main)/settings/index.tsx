export { default } from '@/screens/settings/AccountSettingsScreen';
