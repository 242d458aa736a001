export { default } from '@/screens/map/ProfileMapScreen';
