export { default } from '@/screens/profiles/ProfileDetailScreen';
