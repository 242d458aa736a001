import { normalizeStructuredInput } from './text';

export const YOUTUBE_ID_PATTERN = /^[\w-]{11}$/;

const MAX_INPUT_LENGTH = 2048;

/** Whitespace, the quotes and brackets that surround a link in shared text, and a scheme. */
const LINK_DELIMITER_PATTERN = /[\s"'<>*\p{Ps}\p{Pe}\p{Pi}\p{Pf}]|https?:/iu;
/** "//", or a label such as "Watch:" whose last character cannot be part of a host or path. */
const HOST_PREFIX_PATTERN = /^(?:\/\/|[^/]*[^\w./@-])/;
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
  const hostAndPath = link.replace(HOST_PREFIX_PATTERN, '').replace(SUBDOMAIN_PATTERN, '');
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
