export { default } from '@/screens/safety/HiddenContentScreen';
