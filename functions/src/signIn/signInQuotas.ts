import type { Timestamp } from 'firebase-admin/firestore';
import type { RateLimit } from '@domain/limits';
import { HOUR_MS } from '@domain/time';
import type { PublicContext } from '../core/context';
import { hashText } from '../core/hash';
import { prepareQuotaUse, type Quota } from '../core/rateLimiter';
import { runTransaction } from '../core/transaction';

/** The limits by IP address allow for a mobile carrier's NAT, which many people share. */
export const SIGN_IN_RATE_LIMITS = {
  requestByEmail: { maxCount: 5, windowMs: HOUR_MS },
  requestByIpAddress: { maxCount: 60, windowMs: HOUR_MS },
  requestInTotal: { maxCount: 2000, windowMs: HOUR_MS },
  redemptionByIpAddress: { maxCount: 200, windowMs: HOUR_MS },
} as const satisfies Record<string, RateLimit>;

export function getSignInQuota(name: keyof typeof SIGN_IN_RATE_LIMITS, subject = ''): Quota {
  return { ...SIGN_IN_RATE_LIMITS[name], key: `signIn_${name}_${hashText(subject)}` };
}

function consumeQuotas(quotas: Quota[], now: Timestamp): Promise<void> {
  return runTransaction(async (transaction) => {
    const consumeQuota = await prepareQuotaUse(transaction, quotas, now);
    consumeQuota();
  });
}

export function consumeLinkRequestQuota(
  email: string,
  { ipAddress, now }: PublicContext,
): Promise<void> {
  const quotas = [
    getSignInQuota('requestByEmail', email),
    getSignInQuota('requestByIpAddress', ipAddress),
    getSignInQuota('requestInTotal'),
  ];
  return consumeQuotas(quotas, now);
}

export function consumeRedemptionQuota({ ipAddress, now }: PublicContext): Promise<void> {
  return consumeQuotas([getSignInQuota('redemptionByIpAddress', ipAddress)], now);
}
