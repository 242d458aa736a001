import { createHash } from 'node:crypto';
import type { Request } from 'firebase-functions/https';
import { LANGUAGES, type Language } from '@domain/catalog';
import { documentIdSchema } from '@domain/ids';
import { LEGAL_DOCUMENT_IDS } from '@domain/legal';
import type { ServerConfig } from '../core/context';
import type { HttpResponse } from '../core/http';
import { renderLayout, type Page, type PageRequest } from './layout';
import { buildLegalPage, buildNotFoundPage, buildSharePage, buildSignInPage } from './pages';
import { STYLESHEET } from './stylesheet';

const STYLESHEET_HASH = createHash('sha256').update(STYLESHEET.toString()).digest('base64');

const RESPONSE_HEADERS = {
  'Content-Security-Policy': [
    "default-src 'none'",
    `style-src 'sha256-${STYLESHEET_HASH}'`,
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ].join('; '),
  'X-Content-Type-Options': 'nosniff',
  // The sign-in page has a code in its URL and its body.
  'Referrer-Policy': 'no-referrer',
  'Cache-Control': 'no-store',
};

function selectLanguage(request: Request): Language {
  const preferredLanguage = request.acceptsLanguages('en', 'pt') === 'pt' ? 'pt-BR' : 'en';
  return LANGUAGES.find((language) => language === request.query.lang) ?? preferredLanguage;
}

function buildPage(path: string, request: PageRequest): Page {
  if (path === '/sign-in') return buildSignInPage(request);

  const documentId = LEGAL_DOCUMENT_IDS.find((id) => path === `/${id}`);
  if (documentId) return buildLegalPage(documentId, request);

  const [, type, idText] = /^\/(\w+)\/(\w+)$/.exec(path) ?? [];
  const itemId = documentIdSchema.safeParse(idText).data;
  if (itemId && (type === 'post' || type === 'profile'))
    return buildSharePage(type, itemId, request);

  return buildNotFoundPage(request);
}

/** The `web` function: pages that open the app, and the pages that the app stores require. */
export function handleWebRequest(
  request: Request,
  response: HttpResponse,
  config: ServerConfig,
): void {
  const query = new URLSearchParams(request.url.split('?')[1]);
  const pageRequest = { language: selectLanguage(request), query, config };
  const page = buildPage(request.path.replace(/\/$/, ''), pageRequest);
  response
    .status(page.status)
    .set(RESPONSE_HEADERS)
    .send(renderLayout(page, pageRequest).toString());
}
