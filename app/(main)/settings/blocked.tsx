export { default } from '@/screens/safety/BlockedProfilesScreen';
