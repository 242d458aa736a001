import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { router } from 'expo-router';
import type { SortKey } from '@domain/feed/feedOrder';
import type { ModerationAction, Report } from '@domain/moderation';
import { groupReportsByTarget, type ReportGroup } from '@domain/reportGroups';
import type { ListState } from '@/components/ui/listState';
import { useServices } from '@/contexts/ServicesContext';
import {
  fetchModerationActionPage,
  fetchOpenReportPage,
  fetchReport,
  fetchTargetReports,
  type ModerationPage,
} from '@/database/moderation';
import { useInfiniteListState } from '@/hooks/queries/useInfiniteListState';
import type { Services } from '@/services/services';

// No query here applies the block filter: blocking a moderator must not keep a report from review.

/** The prefix of every query that a decision changes. */
export const MODERATION_KEY = ['moderation'] as const;

function getReportKey(reportId: string): readonly unknown[] {
  return [...MODERATION_KEY, 'report', reportId];
}

function useModerationList<T>(
  listName: string,
  fetchPage: (
    firestore: Services['firestore'],
    cursor: SortKey | null,
  ) => Promise<ModerationPage<T>>,
): ListState<T> {
  const { firestore } = useServices();
  const query = useInfiniteQuery({
    queryKey: [...MODERATION_KEY, listName],
    queryFn: ({ pageParam }) => fetchPage(firestore, pageParam),
    initialPageParam: null as SortKey | null,
    getNextPageParam: (page) => page.nextCursor,
    // Other moderators change these lists.
    staleTime: 0,
  });
  return useInfiniteListState(query, query.data?.pages.flatMap(({ items }) => items) ?? []);
}

export function useReportQueue(): ListState<ReportGroup> {
  const reports = useModerationList('queue', fetchOpenReportPage);
  return { ...reports, items: groupReportsByTarget(reports.items) };
}

export function useModerationHistory(): ListState<ModerationAction> {
  return useModerationList('history', fetchModerationActionPage);
}

export function useReport(reportId: string): UseQueryResult<Report | null> {
  const { firestore } = useServices();
  return useQuery({
    queryKey: getReportKey(reportId),
    queryFn: () => fetchReport(firestore, reportId),
  });
}

/** Every report of the target of `report`. Until they have loaded, `report` alone. */
export function useTargetReports(report: Report): Report[] {
  const { firestore } = useServices();
  const { data } = useQuery({
    queryKey: [...MODERATION_KEY, 'targetReports', report.targetPath],
    queryFn: () => fetchTargetReports(firestore, report.targetPath),
    staleTime: 0,
  });
  return data ?? [report];
}

/** Opens a listed report, which its screen then draws from the cache. */
export function useOpenReport(): (report: Report) => void {
  const queryClient = useQueryClient();
  return (report) => {
    queryClient.setQueryData(getReportKey(report.id), report);
    router.navigate(`/moderation/${report.id}`);
  };
}
