import { normalizeStructuredInput } from './text';

export const YOUTUBE_ID_PATTERN = /^[\w-]{11}$/;

const MAX_INPUT_LENGTH = 2048;

/** Whitespace, and the quotes and brackets that surround a link in shared text. */
const LINK_DELIMITER_PATTERN = /[\s"'<>*\p{Ps}\p{Pe}\p{Pi}\p{Pf}]/u;
/** A label such as "Watch:" may precede the scheme, but another URL's host or path may not. */
const SCHEME_PATTERN = /^(?:[^/]*https?:)?\/\//i;
const SUBDOMAIN_PATTERN = /^(?:www|m|music)\./i;
/** "videoseries" and "live_stream" are embed paths that have the length of an id. */
const VIDEO_LINK_PATTERNS = [
  /^youtu\.be\/([\w-]+)/i,
  /^youtube\.com\/watch\/?\?(?:[^#]*?[&;])??v=([\w-]+)/i,
  /^youtube(?:-nocookie)?\.com\/(?:shorts|live|embed|watch|v)\/(?!videoseries|live_stream)([\w-]+)/i,
];

/**
 * Returns the id of the video that `text` links to. `text` may have words around the link.
 * Returns null when it has no video link, or links to several different videos.
 */
export function parseYouTubeId(text: string): string | null {
  if (text.length > MAX_INPUT_LENGTH) return null;
  const videoIds = normalizeStructuredInput(text)
    .split(LINK_DELIMITER_PATTERN)
    .map((word) => extractVideoId(word) ?? extractVideoId(restoreHyphens(word)))
    .filter((videoId) => videoId !== null);
  return new Set(videoIds).size > 1 ? null : (videoIds[0] ?? null);
}

function extractVideoId(link: string): string | null {
  const hostAndPath = link.replace(SCHEME_PATTERN, '').replace(SUBDOMAIN_PATTERN, '');
  for (const pattern of VIDEO_LINK_PATTERNS) {
    const videoId = pattern.exec(hostAndPath)?.[1];
    if (videoId && YOUTUBE_ID_PATTERN.test(videoId)) return videoId;
  }
  return null;
}

/** Smart punctuation turns an id's "--" into an em dash, and its "-" into an en dash. */
function restoreHyphens(link: string): string {
  return link.replaceAll('\u2014', '--').replace(/\p{Pd}/gu, '-');
}

export function buildYouTubeUrl(videoId: string): string {
  return `https://www.youtube.com/watch?v=${videoId}`;
}
