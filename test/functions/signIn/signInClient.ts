import { createDevContext } from '@dev/functions/inProcessApi';
import { createApi } from '@domain/callables';
import { runCallable } from '@functions/core/runCallable';
import { createTestId } from '@test/support/builders';
import { fetchCaughtMail } from '@test/support/emulator';

export const createTestEmail = () => `${createTestId()}@earshot.test`;

/** A signed-out caller with an IP address of its own. `overrides` replace context fields. */
export function createSignedOutApi({ now, ...overrides } = {}) {
  const caller = { user: null, ipAddress: createTestId(), ...overrides };
  return createApi((request) => runCallable(request, { ...createDevContext(now), ...caller }));
}

/** Requests a link, and returns the e-mail with the `link` and the `code` that it shows. */
export async function requestSignInMail(
  email,
  { api = createSignedOutApi(), language = 'en' } = {},
) {
  await api.requestSignInLink({ email, language });
  const mail = (await fetchCaughtMail(email)).at(-1);
  return {
    ...mail,
    link: /^http\S+/m.exec(mail.text)[0],
    code: /^\w{4}-\w{4}$/m.exec(mail.text)[0],
  };
}
