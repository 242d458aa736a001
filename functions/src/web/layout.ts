import type { Language } from '@domain/catalog';
import { LEGAL_DOCUMENT_IDS } from '@domain/legal';
import type { ServerConfig } from '../core/context';
import { markup, type Markup } from './markup';
import { PAGE_TEXT } from './pageText';
import { STYLESHEET } from './stylesheet';

export type PageRequest = { language: Language; query: URLSearchParams; config: ServerConfig };
export type Page = { status: number; title: string; content: Markup; isIndexable: boolean };

/** The mark of assets/images/logo.svg, in the current text colour. */
export const LOGO = markup`<svg viewBox="0 0 1024 1024" aria-hidden="true">
  <path fill="currentColor" fill-rule="evenodd" d="M299.8 605.7A262 262 0 1 1 724.2 605.7L537.9 862.8A32 32 0 0 1 486.1 862.8ZM367 411a33 33 0 0 1 66 0v82a33 33 0 0 1 -66 0ZM479 337a33 33 0 0 1 66 0v230a33 33 0 0 1 -66 0ZM591 387a33 33 0 0 1 66 0v130a33 33 0 0 1 -66 0Z"/>
  <g fill="none" stroke="currentColor" stroke-width="56" stroke-linecap="round">
    <path opacity="0.8" d="M823.9 293.1A350 350 0 0 1 823.9 610.9M200.1 610.9A350 350 0 0 1 200.1 293.1"/>
    <path opacity="0.48" d="M908 214.1A462 462 0 0 1 908 689.9M116 689.9A462 462 0 0 1 116 214.1"/>
  </g>
</svg>`;

function renderLanguageLink({ language, query }: PageRequest): Markup {
  const otherLanguage = language === 'en' ? 'pt-BR' : 'en';
  const otherQuery = new URLSearchParams(query);
  otherQuery.set('lang', otherLanguage);
  const { languageName } = PAGE_TEXT[otherLanguage];
  return markup`<a href="?${otherQuery.toString()}" lang="${otherLanguage}">${languageName}</a>`;
}

function renderDocumentLinks({ language, config }: PageRequest): Markup[] {
  const labels = PAGE_TEXT[language].documentLinks;
  return LEGAL_DOCUMENT_IDS.map(
    (id) => markup`<a href="${config.webUrl}/${id}?lang=${language}">${labels[id]}</a>`,
  );
}

export function renderLayout(page: Page, request: PageRequest): Markup {
  const { tagline } = PAGE_TEXT[request.language];
  return markup`<!doctype html>
<html lang="${request.language}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="${page.isIndexable ? 'index' : 'noindex'}">
  <meta name="description" content="${tagline}">
  <meta property="og:site_name" content="Earshot">
  <meta property="og:title" content="${page.title}">
  <meta property="og:description" content="${tagline}">
  <title>${page.title} · Earshot</title>
  <style>${STYLESHEET}</style>
</head>
<body>
  <header><span class="brand">${LOGO}Earshot</span>${renderLanguageLink(request)}</header>
  <main>${page.content}</main>
  <footer><nav>${renderDocumentLinks(request)}</nav><p>© ${request.config.operatorName}</p></footer>
</body>
</html>`;
}
