import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Report } from '@domain/moderation';
import { findContentVersions } from '@domain/reportGroups';
import Card from '@/components/ui/Card';
import ListRow from '@/components/ui/ListRow';
import ListSection from '@/components/ui/ListSection';
import SectionLabel from '@/components/ui/SectionLabel';
import VideoThumbnails from '@/components/videos/VideoThumbnails';
import { useTargetReports } from '@/hooks/moderation/moderationQueries';
import { useFormatters } from '@/i18n/useFormatters';
import { spacing } from '@/theme/spacing';
import ReportContextLinks from './ReportContextLinks';
import ReportedContentView from './ReportedContentView';
import ReportedPhotos from './ReportedPhotos';

/** Each reported version of the target, what its reporters said, and links to the original. */
export default function ReportDetails({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeAge } = useFormatters();
  const reports = useTargetReports(report);
  return (
    <>
      {findContentVersions(reports).map(({ id, content, createdAt }) => (
        <View key={id} style={styles.version}>
          <SectionLabel
            label={t('safety.moderation.asReported')}
            detail={formatRelativeAge(createdAt)}
          />
          <Card style={styles.content}>
            <ReportedContentView content={content} />
            <ReportedPhotos photos={content?.photos ?? []} />
          </Card>
          <VideoThumbnails youtubeIds={content?.youtubeIds ?? []} />
        </View>
      ))}
      <ListSection title={t('safety.moderation.reportCount', { count: reports.length })}>
        {reports.map(({ id, reason, note, status, createdAt }) => (
          <ListRow
            key={id}
            accessible
            icon="report"
            title={t(`safety.reason.${reason}`)}
            subtitle={note ?? undefined}
            value={`${t(`safety.moderation.status.${status}`)} · ${formatRelativeAge(createdAt)}`}
          />
        ))}
      </ListSection>
      <ReportContextLinks report={report} />
    </>
  );
}

const styles = StyleSheet.create({
  version: { gap: spacing.sm },
  // The author's row brings its own vertical padding.
  content: { gap: spacing.md, paddingTop: 6 },
});
