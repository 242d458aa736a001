export { default } from '@/screens/settings/LegalDocumentScreen';
