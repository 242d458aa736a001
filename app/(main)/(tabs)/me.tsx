export { default } from '@/screens/profiles/MeScreen';
