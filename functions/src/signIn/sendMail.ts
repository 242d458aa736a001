import type * as Nodemailer from 'nodemailer';
import { SECOND_MS } from '@domain/time';
import type { Dependencies } from '../core/context';

export type Mail = { to: string; subject: string; text: string; html: string };

/** Nodemailer's defaults are minutes, which is longer than the function's own timeout. */
const SMTP_TIMEOUT_MS = 15 * SECOND_MS;

export async function sendMail(mail: Mail, { getConfig, getSmtpUrl }: Dependencies): Promise<void> {
  const url = getSmtpUrl();
  if (url === '') throw new Error('SMTP_URL is empty');
  // Loaded on demand: every callable shares one function, and so its cold start.
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Jest cannot run import().
  const { createTransport } = require('nodemailer') as typeof Nodemailer;
  const transport = createTransport({
    url,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  await transport.sendMail({ ...mail, from: getConfig().mailFrom });
}
