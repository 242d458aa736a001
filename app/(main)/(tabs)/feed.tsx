export { default } from '@/screens/FeedScreen';
