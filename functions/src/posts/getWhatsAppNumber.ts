import type { ParsedInput } from '@domain/callables';
import { AppError } from '@domain/errors';
import { getPrivateDetailsReference } from '../core/collections';
import type { AccountContext } from '../core/context';
import { prepareProfileQuotaUse } from '../core/rateLimiter';
import { readDocument, runTransaction } from '../core/transaction';
import { loadReachablePost, requireActivePost } from './loadPost';

export function getWhatsAppNumber(
  input: ParsedInput<'getWhatsAppNumber'>,
  context: AccountContext,
): Promise<{ whatsapp: string }> {
  return runTransaction(async (transaction) => {
    const { post } = await loadReachablePost(transaction, input);
    requireActivePost(post, context.now);
    const [details, consumeQuota] = await Promise.all([
      readDocument(transaction, getPrivateDetailsReference(post.profileId)),
      prepareProfileQuotaUse(transaction, 'whatsAppLookup', input.profileId, context),
    ]);
    if (!post.showWhatsapp || !details?.whatsapp) {
      throw new AppError('WHATSAPP_NOT_OFFERED', `Post ${post.id} offers no WhatsApp number`);
    }

    consumeQuota();
    return { whatsapp: details.whatsapp };
  });
}
