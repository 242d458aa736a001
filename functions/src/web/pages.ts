import { z } from 'zod';
import { emailSchema } from '@domain/account';
import { getLegalDocument, type LegalDocumentId } from '@domain/legal';
import { APP_SCHEME, type SharedItemType } from '@domain/links';
import { formatSignInCode, signInCodeSchema } from '@domain/signInCode';
import { LOGO, type Page, type PageRequest } from './layout';
import { markup, type Markup } from './markup';
import { PAGE_TEXT } from './pageText';

type Notice = { status: number; title: string; message: string; appPath?: string; footer?: Markup };

const signInQuerySchema = z.object({ email: emailSchema, code: signInCodeSchema });

/** A message above one button, which opens `appPath` in the app. */
function buildNoticePage(
  { status, title, message, appPath = '', footer = markup`` }: Notice,
  { language }: PageRequest,
): Page {
  const content = markup`<div class="notice">
    ${LOGO}
    <h1>${title}</h1>
    <p>${message}</p>
    <a class="button" href="${APP_SCHEME}://${appPath}">${PAGE_TEXT[language].openApp}</a>
    ${footer}
  </div>`;
  return { status, title, content, isIndexable: false };
}

export function buildNotFoundPage(request: PageRequest): Page {
  return buildNoticePage({ ...PAGE_TEXT[request.language].notFound, status: 404 }, request);
}

/** Reads nothing: the page is public, and posts and profiles are for signed-in users only. */
export function buildSharePage(type: SharedItemType, id: string, request: PageRequest): Page {
  const text = PAGE_TEXT[request.language];
  const footer = markup`<p class="hint">${text.installHint}</p>`;
  return buildNoticePage({ ...text[type], status: 200, appPath: `${type}/${id}`, footer }, request);
}

/** Neither checks nor redeems the code, because mail scanners open links too. */
export function buildSignInPage(request: PageRequest): Page {
  const text = PAGE_TEXT[request.language];
  const parameters = signInQuerySchema.safeParse(Object.fromEntries(request.query)).data;
  if (!parameters) return buildNoticePage({ ...text.incompleteLink, status: 400 }, request);

  const appPath = `sign-in-code?${new URLSearchParams(parameters)}`;
  const footer = markup`<p class="hint">${text.signIn.codeHint}</p>
    <p class="code" translate="no">${formatSignInCode(parameters.code)}</p>`;
  return buildNoticePage({ ...text.signIn, status: 200, appPath, footer }, request);
}

/** Renders `text` with each occurrence of `email` as a mailto link. */
function renderParagraph(text: string, email: string): Markup {
  const link = markup`<a href="mailto:${email}">${email}</a>`;
  const parts = text.split(email).map((part, index) => (index === 0 ? part : [link, part]));
  return markup`<p>${parts}</p>`;
}

export function buildLegalPage(id: LegalDocumentId, { language, config }: PageRequest): Page {
  const { title, sections } = getLegalDocument(id, language, config);
  const renderedSections = sections.map(
    ({ heading, paragraphs }) => markup`<section>
      <h2>${heading}</h2>
      ${paragraphs.map((paragraph) => renderParagraph(paragraph, config.supportEmail))}
    </section>`,
  );
  const content = markup`<h1>${title}</h1><article>${renderedSections}</article>`;
  return { status: 200, title, content, isIndexable: true };
}
