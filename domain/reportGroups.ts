import type { Report } from './moderation';

/** The reports of one target. */
export type ReportGroup = [Report, ...Report[]];

/** Keeps the order of `reports`, both within a group and among the groups' first reports. */
export function groupReportsByTarget(reports: readonly Report[]): ReportGroup[] {
  const groupsByPath = new Map<string, ReportGroup>();
  for (const report of reports) {
    const group = groupsByPath.get(report.targetPath);
    if (group) group.push(report);
    else groupsByPath.set(report.targetPath, [report]);
  }
  return [...groupsByPath.values()];
}

/** One report for each distinct copy of the content, since an author can edit between reports. */
export function findContentVersions(reports: readonly Report[]): Report[] {
  const reportsByContent = new Map(
    reports.map((report) => {
      const { author, title, text, photos, youtubeIds } = report.content ?? {};
      return [
        JSON.stringify([author?.name, author?.handle, title, text, photos, youtubeIds]),
        report,
      ];
    }),
  );
  return [...reportsByContent.values()];
}
