import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getInactiveReason, type InactiveReason } from '@domain/feed/postFeed';
import type { Post } from '@domain/post';
import TimelineEntry from '@/components/ui/TimelineEntry';
import { useOpenPost } from '@/hooks/posts/useOpenPost';
import { usePostLabels } from '@/hooks/posts/usePostLabels';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import type { ColorName } from '@/theme/colors';
import { joinDetails } from '@/utils/joinDetails';

const INACTIVE_REASON_COLORS = {
  expired: 'warning',
  filled: 'success',
  hidden: 'error',
  past: 'onSurfaceVariant',
} satisfies Record<InactiveReason, ColorName>;

type Props = {
  post: Post;
  /** For a list with several authors. */
  hasAuthor?: boolean;
};

/** A row that opens `post`, and says so when it has expired, been filled or hidden, or passed. */
export default function PostTimelineEntry({ post, hasAuthor = false }: Props): ReactElement {
  const { t } = useTranslation();
  const openPost = useOpenPost();
  const labels = usePostLabels(post);
  const inactiveReason = getInactiveReason(post, useCurrentTime());
  const label = inactiveReason
    ? joinDetails(t(`posts.state.${inactiveReason}`), labels.category)
    : joinDetails(labels.category, labels.eventDay ?? labels.age);
  const subtitle = hasAuthor
    ? joinDetails(post.author.name, labels.price)
    : joinDetails(labels.price, labels.interests, labels.comments);

  return (
    <TimelineEntry
      label={label}
      labelColor={inactiveReason ? INACTIVE_REASON_COLORS[inactiveReason] : 'primary'}
      title={post.title}
      subtitle={subtitle}
      imageUrl={post.thumbnailUrl}
      onPress={() => openPost(post)}
    />
  );
}
