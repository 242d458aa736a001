export { default } from '@/screens/settings/DeleteAccountScreen';
