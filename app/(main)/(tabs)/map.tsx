export { default } from '@/screens/ProfileMapScreen';
