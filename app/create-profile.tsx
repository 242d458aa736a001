export { default } from '@/screens/profiles/CreateProfileScreen';
