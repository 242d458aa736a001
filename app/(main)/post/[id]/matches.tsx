export { default } from '@/screens/posts/PostMatchesScreen';
