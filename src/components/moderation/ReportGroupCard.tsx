import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { removeDuplicates } from '@domain/arrays';
import type { ReportGroup } from '@domain/reportGroups';
import { joinAccessibilityLabel } from '@/components/ui/accessibility';
import Card from '@/components/ui/Card';
import SectionLabel from '@/components/ui/SectionLabel';
import Tag from '@/components/ui/Tag';
import { useOpenReport } from '@/hooks/moderation/moderationQueries';
import { useFormatters } from '@/i18n/useFormatters';
import { spacing } from '@/theme/spacing';
import ReportedContentView from './ReportedContentView';

export default function ReportGroupCard({ reports }: { reports: ReportGroup }): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeAge } = useFormatters();
  const openReport = useOpenReport();
  const [firstReport] = reports;
  const { content } = firstReport;
  const typeLabel = t(`safety.targetType.${firstReport.targetType}`);
  const countLabel = t('safety.moderation.reportCount', { count: reports.length });
  const reasonLabels = removeDuplicates(reports.map(({ reason }) => t(`safety.reason.${reason}`)));
  const age = formatRelativeAge(firstReport.createdAt);
  const excerpt = content?.title || content?.text;

  return (
    <Card
      accessibilityLabel={joinAccessibilityLabel(
        typeLabel,
        content?.author.name,
        excerpt,
        countLabel,
        ...reasonLabels,
        age,
      )}
      onPress={() => openReport(firstReport)}
    >
      <SectionLabel label={typeLabel} detail={age} isHeading={false} />
      <ReportedContentView content={content} numberOfLines={3} />
      <View style={styles.tags}>
        <Tag tone="warning" icon="report" label={countLabel} />
        {reasonLabels.map((label) => (
          <Tag key={label} label={label} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingTop: spacing.md },
});
