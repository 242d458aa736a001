import { extractMentionHandles, findActiveMention, replaceActiveMention } from '../mentions';
import { assertProperty, insertInvisibleCharacter } from './inputArbitraries';

/** Splits a draft in which | marks the caret. */
function parseDraft(draft) {
  return [draft.replace('|', ''), draft.indexOf('|')];
}

describe('extractMentionHandles', () => {
  it.each([
    '@bob_drums, @Bob_Drums!',
    "l'@bob_drums",
    '(@bob_drums)',
    'great.@bob_drums',
    '@bob_drums’s solo',
    'great\n@bob_drums.',
    '❤️@bob_drums🥁',
    '＠ｂｏｂ＿ｄｒｕｍｓ',
    'こんにちは@bob_drumsさん',
    'thanks @bob_drums.me liga',
    'https://example.com @bob_drums',
  ])('finds bob_drums once in %j', (text) => {
    expect(extractMentionHandles(text)).toEqual(['bob_drums']);
  });

  it.each([
    'https://youtube.com/@bob_drums',
    'Youtube.com/@bob_drums',
    'ana@example.com',
    'ana\u200B@example.com',
    'jose\u0301@example',
    '@andré',
    '@andre\u0301',
    '@bob@example.social',
    '@ab',
    `@${'a'.repeat(21)}`,
    'gig @ 8pm',
  ])('finds none in %j', (text) => {
    expect(extractMentionHandles(text)).toEqual([]);
  });

  it('keeps the order of first appearance', () => {
    expect(extractMentionHandles('@zoe/@ana,@zoe @bob')).toEqual(['zoe', 'ana', 'bob']);
  });

  it('does not scan oversized input', () => {
    expect(extractMentionHandles('@bob '.repeat(200_000))).toEqual([]);
  });

  it('ignores an invisible character at any index', () => {
    assertProperty(insertInvisibleCharacter('hi @bob_drums!'), (text) => {
      expect(extractMentionHandles(text)).toEqual(['bob_drums']);
    });
  });
});

describe('findActiveMention', () => {
  it.each([
    ['@|', { start: 0, end: 1, query: '' }],
    ['hi @Bo|', { start: 3, end: 6, query: 'bo' }],
    ['🥁 @bo|b_dr ok', { start: 3, end: 10, query: 'bo' }],
    ['@ana @João|', { start: 5, end: 10, query: 'joão' }],
  ])('finds the mention in %j', (draft, expected) => {
    expect(findActiveMention(...parseDraft(draft))).toEqual(expected);
  });

  it.each(['|', '|@bob', '@bob |', '@bob,|', 'ana@|', 'youtube.com/@bo|', `@${'a'.repeat(21)}|`])(
    'finds none in %j',
    (draft) => {
      expect(findActiveMention(...parseDraft(draft))).toBeNull();
    },
  );
});

describe('replaceActiveMention', () => {
  it.each([
    ['@|', '@bob_drums |'],
    ['hi @bo| there', 'hi @bob_drums |there'],
    ['hi @b|ob_x', 'hi @bob_drums |'],
    ['@bo|, hi', '@bob_drums, |hi'],
    ['(@bo|)', '(@bob_drums) |'],
    ['@bo|\nhi', '@bob_drums |\nhi'],
  ])('completes %j to %j', (draft, expected) => {
    const [text, caretIndex] = parseDraft(draft);

    const result = replaceActiveMention(text, findActiveMention(text, caretIndex), 'bob_drums');

    expect([result.text, result.caretIndex]).toEqual(parseDraft(expected));
  });
});
