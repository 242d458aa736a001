export { default } from '@/screens/auth/SignInLinkScreen';
