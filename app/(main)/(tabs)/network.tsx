export { default } from '@/screens/NetworkScreen';
