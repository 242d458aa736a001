export { default } from '@/components/shell/AppRootLayout';
