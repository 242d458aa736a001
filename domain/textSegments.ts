import { findMentions } from './mentions';
import { findLinks } from './textLinks';

export type TextSegment =
  | { type: 'plain'; text: string }
  | { type: 'link'; text: string; url: string }
  | { type: 'mention'; text: string; handle: string };

const WEB_URL_PATTERN = /^https?:\/\//;

/** Splits user text for display. The concatenation of the segments' `text` equals the input. */
export function splitTextSegments(text: string): TextSegment[] {
  const webLinks = findLinks(text).filter(({ url }) => WEB_URL_PATTERN.test(url));
  const ranges = [...webLinks, ...findMentions(text)].sort((a, b) => a.start - b.start);

  const segments: TextSegment[] = [];
  let offset = 0;
  for (const range of ranges) {
    // In "@bob.me" the link "bob.me" overlaps the mention, which starts first.
    if (range.start < offset) continue;
    if (range.start > offset)
      segments.push({ type: 'plain', text: text.slice(offset, range.start) });

    const rangeText = text.slice(range.start, range.end);
    segments.push(
      'url' in range
        ? { type: 'link', text: rangeText, url: range.url }
        : { type: 'mention', text: rangeText, handle: range.handle },
    );
    offset = range.end;
  }
  if (offset < text.length) segments.push({ type: 'plain', text: text.slice(offset) });
  return segments;
}
