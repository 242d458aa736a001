import { useTranslation } from 'react-i18next';
import type { Post } from '@domain/post';
import { calculateDiscountedPrice } from '@domain/price';
import { useFormatters } from '@/i18n/useFormatters';

/** A label is null when the post has no such value, or its count is 0. */
type PostLabels = {
  category: string;
  age: string;
  eventDay: string | null;
  eventTime: string | null;
  /** After the discount, with its unit. */
  price: string | null;
  interests: string | null;
  comments: string | null;
};

/** The short texts from which the lists build a post's row. */
export function usePostLabels(post: Post): PostLabels {
  const { t } = useTranslation();
  const { formatClockTime, formatEventDay, formatPrice, formatRelativeAge } = useFormatters();
  const { eventAt, price, priceUnit, interestCount, commentCount } = post;
  const timeZone = post.eventTimeZone ?? undefined;

  function formatFinalPrice(priceCents: number): string {
    const finalPriceCents = calculateDiscountedPrice(priceCents, post.discountPct ?? 0);
    const amount = formatPrice(finalPriceCents, post.currency);
    return priceUnit && priceCents > 0
      ? `${amount} ${t(`catalog.priceUnit.${priceUnit}`)}`
      : amount;
  }

  return {
    category: t(`catalog.postCategory.${post.category}`),
    age: formatRelativeAge(post.createdAt),
    eventDay: eventAt === null ? null : formatEventDay(eventAt, timeZone),
    eventTime: eventAt === null ? null : formatClockTime(eventAt, timeZone),
    price: price === null ? null : formatFinalPrice(price),
    interests: interestCount > 0 ? t('feed.interestCount', { count: interestCount }) : null,
    comments: commentCount > 0 ? t('feed.commentCount', { count: commentCount }) : null,
  };
}
