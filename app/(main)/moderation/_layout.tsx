export { default } from '@/components/moderation/ModerationLayout';
