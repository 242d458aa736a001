import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import BlockedTermsList from '@/components/moderation/BlockedTermsList';
import ModerationHistoryList from '@/components/moderation/ModerationHistoryList';
import ReportQueueList from '@/components/moderation/ReportQueueList';
import SegmentedControl from '@/components/ui/SegmentedControl';

const SEGMENTS = ['queue', 'history', 'terms'] as const;

export default function ModerationScreen(): ReactElement {
  const { t } = useTranslation();
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('queue');
  const options = SEGMENTS.map((value) => ({
    value,
    label: t(`safety.moderation.segment.${value}`),
  }));
  const segmentControl = (
    <SegmentedControl options={options} value={segment} onChange={setSegment} />
  );

  switch (segment) {
    case 'queue':
      return (
        <ReportQueueList
          segmentControl={segmentControl}
          onShowHistory={() => setSegment('history')}
        />
      );
    case 'history':
      return (
        <ModerationHistoryList
          segmentControl={segmentControl}
          onShowQueue={() => setSegment('queue')}
        />
      );
    case 'terms':
      return <BlockedTermsList segmentControl={segmentControl} />;
  }
}
