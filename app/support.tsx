export { default } from '@/screens/settings/SupportScreen';
