import path from 'node:path';
import cors from 'cors';
import express from 'express';
import type { EmulatorAddress } from '../emulatorConfig';
import { getBindHost } from './address';
import { createMailCatcher, type CaughtMail } from './mailCatcher';

/** The storage behind the preview's FileStore. DELETE removes every file under its path. */
function createFileRouter(): express.Router {
  const files = new Map<string, Buffer>();
  return express
    .Router()
    .put(/.*/, express.raw({ type: () => true, limit: '20mb' }), (request, response) => {
      files.set(request.path, request.body);
      response.end();
    })
    .get(/.*/, (request, response) => {
      const file = files.get(request.path);
      if (file) response.type('jpeg').send(file);
      else response.sendStatus(404);
    })
    .delete(/.*/, (request, response) => {
      for (const filePath of files.keys()) {
        if (filePath.startsWith(request.path)) files.delete(filePath);
      }
      response.end();
    });
}

/** Catches mail over SMTP, and serves it, the demo pictures and the preview's files over HTTP. */
export function startDevServer(
  address: EmulatorAddress,
  onMail?: (mail: CaughtMail) => void,
): void {
  const inbox: CaughtMail[] = [];
  createMailCatcher((mail) => {
    inbox.push(mail);
    onMail?.(mail);
  }).listen(address.ports.smtp, getBindHost(address));

  express()
    .use(cors())
    .get('/mail', (request, response) => {
      response.json(inbox.filter(({ to }) => to === request.query.to));
    })
    .use('/images', express.static(path.join(__dirname, '../seed/images')))
    .use('/files', createFileRouter())
    .listen(address.ports.devServer, getBindHost(address));
}
