export { default } from '@/screens/AcceptTermsScreen';
