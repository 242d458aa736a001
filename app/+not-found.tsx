export { default } from '@/screens/UnknownLinkScreen';
