export { default } from '@/screens/settings/CreditsScreen';
