export { default } from '@/screens/settings/ChangePasswordScreen';
