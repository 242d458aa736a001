export { default } from '@/screens/moderation/ReportReviewScreen';
