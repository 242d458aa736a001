import type { ReactElement } from 'react';
import type { Post } from '@domain/post';
import GroupHeading from '@/components/ui/GroupHeading';
import TimelineEntry from '@/components/ui/TimelineEntry';
import { useDistanceLabel } from '@/hooks/location/useDistanceLabel';
import { useOpenPost } from '@/hooks/posts/useOpenPost';
import { usePostLabels } from '@/hooks/posts/usePostLabels';
import { useFormatters } from '@/i18n/useFormatters';
import { joinDetails } from '@/utils/joinDetails';

type Props = { post: Post; previousPost: Post | undefined };

/** A gig in the agenda, under the heading of its day when it is that day's first. */
export default function AgendaEntry({ post, previousPost }: Props): ReactElement {
  const openPost = useOpenPost();
  const getDistanceLabel = useDistanceLabel();
  const { formatAgendaDay } = useFormatters();
  const labels = usePostLabels(post);

  function formatDayHeading({ eventAt, eventTimeZone }: Post): string {
    return eventAt === null ? '' : formatAgendaDay(eventAt, eventTimeZone ?? undefined);
  }

  const dayHeading = formatDayHeading(post);
  const isFirstOfDay = !previousPost || formatDayHeading(previousPost) !== dayHeading;
  return (
    <>
      {isFirstOfDay && <GroupHeading title={dayHeading} />}
      <TimelineEntry
        label={joinDetails(labels.eventTime, labels.price)}
        title={post.title}
        subtitle={joinDetails(post.author.name, getDistanceLabel(post))}
        imageUrl={post.thumbnailUrl}
        onPress={() => openPost(post)}
      />
    </>
  );
}
