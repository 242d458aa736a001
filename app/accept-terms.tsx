export { default } from '@/screens/auth/AcceptTermsScreen';
