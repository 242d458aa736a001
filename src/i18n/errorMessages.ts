import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { AppError } from '@domain/errors';
import { HOUR_MS, MINUTE_MS } from '@domain/time';

/** The one place where an error becomes text for the user. */
export function translateError(error: unknown, t: TFunction): string {
  if (!(error instanceof AppError)) return t('errors.UNKNOWN');
  const { code, retryAt, term } = error.details;
  if (retryAt === undefined) return t(`errors.${code}`, { term });

  const remainingMs = Math.max(retryAt - Date.now(), MINUTE_MS);
  return remainingMs > HOUR_MS
    ? t('errors.retryInHours', { count: Math.ceil(remainingMs / HOUR_MS) })
    : t('errors.retryInMinutes', { count: Math.ceil(remainingMs / MINUTE_MS) });
}

export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return (error) => translateError(error, t);
}
