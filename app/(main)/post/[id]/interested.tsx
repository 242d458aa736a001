export { default } from '@/screens/posts/InterestedProfilesScreen';
