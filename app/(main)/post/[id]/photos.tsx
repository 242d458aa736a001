export { default } from '@/screens/posts/PhotoViewerScreen';
