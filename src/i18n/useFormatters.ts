import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { MINUTE_MS, type EpochMs } from '@domain/time';
import { createDateFormatters, type DateFormatters } from '@/utils/dateFormat';
import { formatCurrency } from '@/utils/priceFormat';

type Formatters = DateFormatters & {
  /** "R$80.00", or "Free" for 0. */
  formatPrice: (priceCents: number, currency: string) => string;
  /** "3 km". Whole kilometres and at least 1, because stored locations are approximate. */
  formatDistance: (distanceKm: number) => string;
};

function subscribeToMinutes(onChange: () => void): () => void {
  const intervalId = setInterval(onChange, MINUTE_MS);
  return () => clearInterval(intervalId);
}

/** A snapshot that is stable within a minute and never earlier than the current time. */
function getEndOfMinute(): EpochMs {
  return (Math.floor(Date.now() / MINUTE_MS) + 1) * MINUTE_MS - 1;
}

/**
 * The functions change identity with the language and with each minute, which invalidates the
 * results that React Compiler has memoised.
 */
export function useFormatters(): Formatters {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  const now = useSyncExternalStore(subscribeToMinutes, getEndOfMinute);
  return {
    ...createDateFormatters({ language, t, now }),
    formatPrice: (priceCents, currency) =>
      priceCents === 0 ? t('common.free') : formatCurrency(priceCents, currency, language),
    formatDistance: (distanceKm) =>
      t('common.distanceKm', { distanceKm: Math.max(1, Math.round(distanceKm)) }),
  };
}
