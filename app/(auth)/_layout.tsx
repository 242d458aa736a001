export { default } from '@/components/shell/AuthStackLayout';

export const unstable_settings = { anchor: 'welcome' };
