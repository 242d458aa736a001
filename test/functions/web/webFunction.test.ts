import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { palettes } from '@/theme/colors';
import { DEV_OPERATOR } from '@dev/operator';
import { getLegalDocument, LEGAL_DOCUMENT_IDS } from '@domain/legal';
import { LOGO } from '@functions/web/layout';
import { markup } from '@functions/web/markup';
import { DARK_PALETTE, LIGHT_PALETTE } from '@functions/web/palette';
import { createTestProfile } from '@test/support/accounts';
import { createTestId } from '@test/support/builders';
import { FUNCTIONS_URL } from '@test/support/emulator';

async function fetchPage(path, acceptLanguage = 'en') {
  const response = await fetch(`${FUNCTIONS_URL}/web${path}`, {
    headers: { 'Accept-Language': acceptLanguage },
  });
  const headers = Object.fromEntries(response.headers);
  return { status: response.status, headers, html: await response.text() };
}

describe('share pages', () => {
  it.each(['post', 'profile'])('open the same %s path in the app', async (type) => {
    const id = createTestId();

    const { html } = await fetchPage(`/${type}/${id}`);

    expect(html).toContain(`href="earshot://${type}/${id}"`);
  });

  it('are the same for an existing and an unknown profile', async () => {
    const profile = await createTestProfile();
    const unknownId = createTestId();

    const profilePage = await fetchPage(`/profile/${profile.id}`);
    const unknownPage = await fetchPage(`/profile/${unknownId}`);

    expect(profilePage.html.replace(profile.id, unknownId)).toBe(unknownPage.html);
  });
});

describe('the sign-in page', () => {
  const path = '/sign-in?email=ana%40earshot.test&code=K7MX4QTD';

  it('shows the code for typing on another device', async () => {
    expect((await fetchPage(path)).html).toContain('K7MX-4QTD');
  });

  it('is neither cached nor sent as a referrer', async () => {
    const { headers } = await fetchPage(path);

    expect(headers).toMatchObject({
      'cache-control': 'no-store',
      'referrer-policy': 'no-referrer',
    });
  });

  it('explains a truncated link', async () => {
    const page = await fetchPage(path.slice(0, -2));

    expect(page).toMatchObject({ status: 400, html: expect.stringContaining('is incomplete') });
  });
});

describe.each(LEGAL_DOCUMENT_IDS)('/%s', (id) => {
  it('names the configured operator and links to the contact', async () => {
    const [article] = /<article>.*<\/article>/s.exec((await fetchPage(`/${id}`)).html);

    expect(article).toContain(DEV_OPERATOR.operatorName);
    expect(article).toContain(`href="mailto:${DEV_OPERATOR.supportEmail}"`);
  });

  it('has the same sections and paragraphs in both languages', () => {
    const countParagraphs = (language) =>
      getLegalDocument(id, language, DEV_OPERATOR).sections.map(
        ({ paragraphs }) => paragraphs.length,
      );

    expect(countParagraphs('pt-BR')).toEqual(countParagraphs('en'));
  });
});

it.each([
  ['/terms', 'pt-BR,pt;q=0.9,en;q=0.8', 'pt-BR'],
  ['/terms', 'pt-PT', 'pt-BR'],
  ['/terms', 'en-GB,pt;q=0.5', 'en'],
  ['/terms', 'ja', 'en'],
  ['/terms?lang=pt-BR', 'en', 'pt-BR'],
  ['/terms?lang=xx', 'pt', 'pt-BR'],
])('serves %s with Accept-Language "%s" in %s', async (path, acceptLanguage, expectedLanguage) => {
  const { title } = getLegalDocument('terms', expectedLanguage, DEV_OPERATOR);

  expect((await fetchPage(path, acceptLanguage)).html).toContain(`<h1>${title}</h1>`);
});

it.each(['', '/unknown', '/constructor', '/post/short', `/chat/${'a'.repeat(20)}`])(
  'answers "%s" with the 404 page',
  async (path) => {
    expect(await fetchPage(path)).toMatchObject({
      status: 404,
      html: expect.stringContaining('Page not found'),
    });
  },
);

describe('escaping', () => {
  it('escapes interpolated strings but not nested markup', () => {
    const result = markup`<p title="${`"'`}">${['<&>', markup`<br>`]}</p>`;

    expect(String(result)).toBe('<p title="&#34;&#39;">&#60;&#38;&#62;<br></p>');
  });

  it('keeps markup from the query string out of the page', async () => {
    const { html } = await fetchPage(`/sign-in?email=${encodeURIComponent('"><em>')}`);

    expect(html).not.toContain('<em>');
  });

  it("has a content security policy that allows only the page's style sheet", async () => {
    const { headers, html } = await fetchPage('/support');

    const hash = createHash('sha256')
      .update(/<style>(.*)<\/style>/s.exec(html)[1])
      .digest('base64');
    expect(headers['content-security-policy']).toContain(
      `default-src 'none'; style-src 'sha256-${hash}';`,
    );
  });
});

describe('branding', () => {
  it("uses the app's colours", () => {
    expect(palettes).toMatchObject({ light: LIGHT_PALETTE, dark: DARK_PALETTE });
  });

  it("uses the app's mark", () => {
    const getPathData = (svg) => String(svg).match(/ d="[^"]+"/g);

    expect(getPathData(LOGO)).toEqual(getPathData(readFileSync('assets/images/logo.svg')));
  });
});
