import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { reportTargetSchema } from '@domain/moderation';
import ReportForm from '@/components/safety/ReportForm';
import UnknownLinkScreen from '../UnknownLinkScreen';

export default function ReportScreen(): ReactElement {
  const target = reportTargetSchema.safeParse(useLocalSearchParams()).data;
  return target ? <ReportForm target={target} /> : <UnknownLinkScreen />;
}
