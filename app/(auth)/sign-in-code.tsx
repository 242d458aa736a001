export { default } from '@/screens/auth/SignInCodeScreen';
