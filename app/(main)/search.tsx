export { default } from '@/screens/map/ProfileSearchScreen';
