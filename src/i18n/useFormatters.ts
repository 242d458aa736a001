import { useTranslation } from 'react-i18next';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { createDateFormatters, type DateFormatters } from '@/utils/dateFormat';
import { formatCurrency } from '@/utils/priceFormat';

type Formatters = DateFormatters & {
  /** "R$80.00", or "Free" for 0. */
  formatPrice: (priceCents: number, currency: string) => string;
  /** "3 km". Whole kilometres and at least 1, because stored locations are approximate. */
  formatDistance: (distanceKm: number) => string;
};

/**
 * The functions change identity with the language and with each minute, which invalidates the
 * results that React Compiler has memoised.
 */
export function useFormatters(): Formatters {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  const now = useCurrentTime();
  return {
    ...createDateFormatters({ language, t, now }),
    formatPrice: (priceCents, currency) =>
      priceCents === 0 ? t('common.free') : formatCurrency(priceCents, currency, language),
    formatDistance: (distanceKm) =>
      t('common.distanceKm', { distanceKm: Math.max(1, Math.round(distanceKm)) }),
  };
}
