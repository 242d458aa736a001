import { extractMentionHandles } from '../mentions';
import { splitTextSegments } from '../textSegments';
import { assertProperty, userTextArbitrary } from './inputArbitraries';

describe('splitTextSegments', () => {
  it('returns mentions, plain text and links in order', () => {
    expect(splitTextSegments('@Bob_Drums see (example.com/gigs).')).toEqual([
      { type: 'mention', text: '@Bob_Drums', handle: 'bob_drums' },
      { type: 'plain', text: ' see (' },
      { type: 'link', text: 'example.com/gigs', url: 'https://example.com/gigs' },
      { type: 'plain', text: ').' },
    ]);
  });

  it.each([
    ['Https://example.com/Gigs', 'https://example.com/Gigs'],
    ['http://example.com', 'http://example.com'],
    ['https://youtube.com/@bob_drums', 'https://youtube.com/@bob_drums'],
    ['“https://example.com/gigs”', 'https://example.com/gigs'],
    ['👉🏽example.com/gigs🔥', 'https://example.com/gigs'],
    ['\u2068https://example.com/gigs\u2069', 'https://example.com/gigs'],
    ['https://example.com/gigs…', 'https://example.com/gigs'],
    ['https://example.com/gigs\u00A0tonight', 'https://example.com/gigs'],
  ])('links %j to %s', (text, url) => {
    expect(splitTextSegments(text).filter(({ type }) => type !== 'plain')).toMatchObject([{ url }]);
  });

  it.each([
    'javascript:alert(1)',
    'file:///etc/hosts',
    'ftp://example.com',
    'earshot://post/1',
    'ana@example.com',
  ])('leaves %j as plain text', (text) => {
    expect(splitTextSegments(text)).toEqual([{ type: 'plain', text }]);
  });

  it('returns oversized input as one segment', () => {
    expect(splitTextSegments('@bob example.com '.repeat(100_000))).toHaveLength(1);
  });

  it('returns segments whose concatenation is the input', () => {
    assertProperty(userTextArbitrary, (text) => {
      expect(
        splitTextSegments(text)
          .map((segment) => segment.text)
          .join(''),
      ).toBe(text);
    });
  });

  it('marks exactly the handles that the server notifies', () => {
    assertProperty(userTextArbitrary, (text) => {
      const handles = splitTextSegments(text).flatMap((segment) => segment.handle ?? []);
      expect([...new Set(handles)]).toEqual(extractMentionHandles(text));
    });
  });
});
