export { default } from '@/screens/posts/VideoScreen';
