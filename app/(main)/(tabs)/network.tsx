export { default } from '@/screens/network/NetworkScreen';
