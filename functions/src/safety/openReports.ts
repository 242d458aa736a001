import type { Query } from 'firebase-admin/firestore';
import type { Report } from '@domain/moderation';
import { collections } from '../core/collections';
import type { Stored } from '../core/stored';

export function queryOpenReports(targetPath: string): Query<Stored<Report>> {
  return collections.reports.where('targetPath', '==', targetPath).where('status', '==', 'open');
}
