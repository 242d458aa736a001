import { getAuth } from 'firebase-admin/auth';
import { error as logError } from 'firebase-functions/logger';
import { SMTPServer } from 'smtp-server';
import { devDependencies } from '@dev/functions/devDependencies';
import { HOUR_MS } from '@domain/time';
import { getCollection } from '@functions/core/collections';
import { getClientAddress } from '@functions/core/http';
import { getSignInCodeReference } from '@functions/signIn/signInCodes';
import { getSignInQuota, SIGN_IN_RATE_LIMITS } from '@functions/signIn/signInQuotas';
import { createTestAccount } from '@test/support/accounts';
import { fetchCaughtMail, FUNCTIONS_URL } from '@test/support/emulator';
import { createSignedOutApi, createTestEmail, requestSignInMail } from './signInClient';

jest.mock('firebase-functions/logger');
afterEach(() => jest.restoreAllMocks());

describe('the e-mail', () => {
  it('has the same link and code in its text and its HTML', async () => {
    const { html, link, code } = await requestSignInMail(createTestEmail());

    expect(html).toContain(`href="${link.replaceAll('&', '&#38;')}"`);
    expect(html).toContain(code);
  });

  it('links to a page that opens the app with the address and the code', async () => {
    const email = `ana+${createTestEmail()}`;
    const { link, code } = await requestSignInMail(email);

    const page = await (await fetch(link)).text();

    const query = `email=${encodeURIComponent(email)}&#38;code=${code.replace('-', '')}`;
    expect(page).toContain(`href="earshot://sign-in-code?${query}"`);
  });

  it('is in the requested language', async () => {
    const { subject } = await requestSignInMail(createTestEmail(), { language: 'pt-BR' });

    expect(subject).toBe('Seu código de acesso ao Earshot');
  });

  it("escapes the operator's name in its HTML", async () => {
    const getConfig = () => ({ ...devDependencies.getConfig(), operatorName: '<b>Som</b>' });

    const { html } = await requestSignInMail(createTestEmail(), {
      api: createSignedOutApi({ getConfig }),
    });

    expect(html).toContain('&#60;b&#62;Som');
  });

  it('is the same whether or not the address has an account', async () => {
    const getFixedText = ({ text, link, code }) => text.replace(link, '').replace(code, '');

    const accountMail = await requestSignInMail((await createTestAccount()).email);
    const newAddressMail = await requestSignInMail(createTestEmail());

    expect(getFixedText(accountMail)).toBe(getFixedText(newAddressMail));
  });
});

describe('stored data', () => {
  it('holds neither the code nor the address', async () => {
    const email = createTestEmail();
    const { code } = await requestSignInMail(email);

    const record = await getSignInCodeReference(email).get();

    const storedText = [record.id, ...Object.values(record.data())].join(' ');
    expect(storedText).not.toMatch(new RegExp(`${email}|${code.replace('-', '-?')}`));
  });

  it('includes no Auth user before the code is redeemed', async () => {
    const email = createTestEmail();

    await requestSignInMail(email);

    expect((await getAuth().getUsers([{ email }])).users).toEqual([]);
  });
});

describe('SMTP failures', () => {
  it('gives EMAIL_NOT_SENT when SMTP_URL is empty', async () => {
    const result = requestSignInMail(createTestEmail(), {
      api: createSignedOutApi({ getSmtpUrl: () => '' }),
    });

    await expect(result).rejects.toMatchObject({ code: 'EMAIL_NOT_SENT' });
  });

  it("logs a server's refusal without the address", async () => {
    const smtpServer = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      onRcptTo: ({ address }, _session, callback) => callback(new Error(`No mailbox ${address}`)),
    });
    await new Promise((resolve) => smtpServer.listen(0, '127.0.0.1', resolve));
    const getSmtpUrl = () => `smtp://127.0.0.1:${smtpServer.server.address().port}`;

    await Promise.allSettled([
      requestSignInMail(createTestEmail(), { api: createSignedOutApi({ getSmtpUrl }) }),
    ]);
    await new Promise((resolve) => smtpServer.close(resolve));

    expect(logError.mock.lastCall[1]).toContain('No mailbox <recipient>');
  });
});

describe('rate limits', () => {
  it('sends five e-mails an hour to one address, from any IP addresses', async () => {
    const email = createTestEmail();
    const now = Date.now();
    const requestLink = () => requestSignInMail(email, { api: createSignedOutApi({ now }) });
    for (let count = 0; count < 5; count++) await requestLink();

    await expect(requestLink()).rejects.toMatchObject({
      details: { code: 'RATE_LIMITED', retryAt: now + HOUR_MS },
    });
    expect(await fetchCaughtMail(email)).toHaveLength(5);
  });

  it('limits the requests of all callers together', async () => {
    await requestSignInMail(createTestEmail());
    jest.replaceProperty(SIGN_IN_RATE_LIMITS.requestInTotal, 'maxCount', 1);

    await expect(requestSignInMail(createTestEmail())).rejects.toMatchObject({
      code: 'RATE_LIMITED',
    });
  });

  it('limits an IP address, whatever the caller puts before it in X-Forwarded-For', async () => {
    const { key, maxCount } = getSignInQuota('requestByIpAddress', '203.0.113.7');
    await getCollection('rateLimits')
      .doc(key)
      .set({ useTimes: Array(maxCount).fill(Date.now()) });
    const data = { name: 'requestSignInLink', input: { email: createTestEmail(), language: 'en' } };

    const response = await fetch(`${FUNCTIONS_URL}/api`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', 'X-Forwarded-For': '192.0.2.1, 203.0.113.7' },
      body: JSON.stringify({ data }),
    });

    expect(response.status).toBe(429);
  });

  it.each([
    ['2001:db8:1:2:3:4:5:6', '2001:db8:1:2::/64'],
    ['2001:db8:1:2::9', '2001:db8:1:2::/64'],
    ['2001:db8::3:4:5:6', '2001:db8:0:0::/64'],
  ])('counts the IPv6 address %s as %s', (header, expectedAddress) => {
    expect(getClientAddress(header)).toBe(expectedAddress);
  });
});
