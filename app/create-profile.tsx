export { default } from '@/screens/CreateProfileScreen';
