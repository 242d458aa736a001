export { default } from '@/screens/composer/PostComposerScreen';
