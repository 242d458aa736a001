import { useTranslation } from 'react-i18next';
import type { Post } from '@domain/post';
import { calculateDiscountedPrice } from '@domain/price';
import { useFormatters } from '@/i18n/useFormatters';

/** A label is null when the post has no such value, or its count is 0. */
type PostLabels = {
  category: string;
  age: string;
  eventDate: string | null;
  /** After the discount, with its unit. */
  price: string | null;
  interests: string | null;
  comments: string | null;
};

/** Joins the non-empty `parts` into one line, such as "3 km · 2 h ago". */
export function joinLabels(...parts: (string | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** The short texts from which the lists build a post's row. */
export function usePostLabels(post: Post): PostLabels {
  const { t } = useTranslation();
  const { formatEventDate, formatPrice, formatRelativeAge } = useFormatters();
  const { eventAt, eventTimeZone, price, priceUnit, interestCount, commentCount } = post;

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
    eventDate: eventAt === null ? null : formatEventDate(eventAt, eventTimeZone ?? undefined),
    price: price === null ? null : formatFinalPrice(price),
    interests: interestCount > 0 ? t('feed.interestCount', { count: interestCount }) : null,
    comments: commentCount > 0 ? t('feed.commentCount', { count: commentCount }) : null,
  };
}
