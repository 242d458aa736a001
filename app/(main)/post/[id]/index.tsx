export { default } from '@/screens/posts/PostDetailScreen';
