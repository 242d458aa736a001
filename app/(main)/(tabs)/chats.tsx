export { default } from '@/screens/ChatListScreen';
