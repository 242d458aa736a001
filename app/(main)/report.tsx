export { default } from '@/screens/safety/ReportScreen';
