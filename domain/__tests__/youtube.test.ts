import fc from 'fast-check';

import { buildYouTubeUrl, parseYouTubeId, YOUTUBE_ID_PATTERN } from '../youtube';
import { assertProperty, insertInvisibleCharacter } from './inputArbitraries';

const ID = 'aB3_dE-6gH8';

describe('parseYouTubeId', () => {
  it.each([
    `https://www.youtube.com/watch?app=desktop&v=${ID}&ab_channel=SomeBand`,
    `https://youtube.com/shorts/${ID}?si=AAAAbbbbCCCCdddd`,
    `youtu.be/${ID}`,
    `https://www.youtube.com/live/${ID}?feature=share`,
    `http://m.youtube.com/watch?v=${ID}#t=30`,
    `https://music.youtube.com/watch?v=${ID}&list=RDAMVM`,
    `https://www.youtube.com/watch?feature=share&amp;v=${ID}`,
    `https://www.youtube-nocookie.com/embed/${ID}/`,
    ` Https://YouTu.be/${ID}\n`,
    `ｙｏｕｔｕ．ｂｅ／${ID}`,
  ])('reads the link %j', (text) => {
    expect(parseYouTubeId(text)).toBe(ID);
  });

  it.each([
    `Watch "Live at Sesc" on YouTube\nhttps://youtu.be/${ID}`,
    `Our clip (youtu.be/${ID}).`,
    `“https://youtu.be/${ID}”`,
    `Clip:https://youtu.be/${ID}!`,
    `Clip:youtu.be/${ID}`,
    `👉youtu.be/${ID}🔥`,
    `youtu.be/${ID}—watch it`,
    `<iframe src="//www.youtube.com/embed/${ID}"></iframe>`,
    `youtube.com/@SomeBand youtu.be/${ID} youtube.com/shorts/${ID}`,
  ])('finds the link in %j', (text) => {
    expect(parseYouTubeId(text)).toBe(ID);
  });

  it.each([
    ['youtu.be/aB3_dE–6gH8', ID],
    ['youtu.be/aB3_d—6gH8', 'aB3_d--6gH8'],
  ])('restores the hyphens that smart punctuation replaced in %j', (text, expected) => {
    expect(parseYouTubeId(text)).toBe(expected);
  });

  it.each([
    '',
    ID,
    'https://www.youtube.com/user/SomeBand',
    'https://www.youtube.com/playlist?list=PLabcdefghi',
    'https://www.youtube.com/embed/videoseries?list=PLabcdefghi',
    `https://youtu.be/${ID.slice(1)}`,
    `https://youtu.be/${ID}x`,
    `https://www.youtube.com/watch?rv=${ID}`,
    `https://example.com/watch?v=${ID}`,
    `https://notyoutube.com/watch?v=${ID}`,
    `not-youtube.com/watch?v=${ID}`,
    `https://youtube.com.example.com/watch?v=${ID}`,
    `https://example.com/youtu.be/${ID}`,
    `youtu.be/${ID} youtu.be/zzzzzzzzzzz`,
    `https://youtu.be/${ID},https://youtu.be/zzzzzzzzzzz`,
  ])('rejects %j', (text) => {
    expect(parseYouTubeId(text)).toBeNull();
  });

  it('reads a link that was pasted twice', () => {
    expect(parseYouTubeId(`https://youtu.be/${ID}`.repeat(2))).toBe(ID);
  });

  it('rejects oversized input', () => {
    expect(parseYouTubeId(`youtu.be/${ID} `.repeat(100_000))).toBeNull();
  });

  it('ignores an invisible character at any index', () => {
    assertProperty(insertInvisibleCharacter(buildYouTubeUrl(ID)), (text) => {
      expect(parseYouTubeId(text)).toBe(ID);
    });
  });

  it('is the inverse of buildYouTubeUrl', () => {
    assertProperty(fc.stringMatching(YOUTUBE_ID_PATTERN), (videoId) => {
      expect(parseYouTubeId(buildYouTubeUrl(videoId))).toBe(videoId);
    });
  });
});
