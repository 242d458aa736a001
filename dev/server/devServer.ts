import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import path from 'node:path';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { EmulatorAddress } from '../emulatorConfig';
import { getBindHost } from './address';

export type CaughtMail = { to: string; subject: string; text: string; html: string };

const SEED_DIRECTORY = path.join(__dirname, '../seed');
const IMAGE_PATH_PATTERN = /^\/images(\/[\w-]+)+\.jpg$/;

function createMailCatcher(onMail: (mail: CaughtMail) => void): SMTPServer {
  return new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        for (const { address } of session.envelope.rcptTo) {
          onMail({ to: address, subject, text, html: html || '' });
        }
        callback();
      }, callback);
    },
  });
}

/**
 * Catches mail over SMTP, and serves `GET /mail?to=<address>` and the demo pictures over HTTP.
 * Both servers stop with the process.
 */
export function startDevServer(
  address: EmulatorAddress,
  onMail?: (mail: CaughtMail) => void,
): void {
  const inbox: CaughtMail[] = [];
  createMailCatcher((mail) => {
    inbox.push(mail);
    onMail?.(mail);
  }).listen(address.ports.smtp, getBindHost(address));

  createServer((request, response) => {
    const { pathname, searchParams } = new URL(request.url ?? '/', 'http://localhost');
    response.setHeader('Access-Control-Allow-Origin', '*');
    if (pathname === '/mail') {
      response.setHeader('Content-Type', 'application/json');
      response.end(JSON.stringify(inbox.filter(({ to }) => to === searchParams.get('to'))));
    } else if (IMAGE_PATH_PATTERN.test(pathname)) {
      readFile(path.join(SEED_DIRECTORY, pathname)).then(
        (bytes) => response.writeHead(200, { 'Content-Type': 'image/jpeg' }).end(bytes),
        () => response.writeHead(404).end(),
      );
    } else {
      response.writeHead(404).end();
    }
  }).listen(address.ports.devServer, getBindHost(address));
}
