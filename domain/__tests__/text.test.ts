import fc from 'fast-check';

import {
  normalizeEmail,
  normalizeMultiline,
  normalizeSearchText,
  normalizeSingleLine,
  normalizeStructuredInput,
  truncateText,
} from '../text';
import {
  assertProperty,
  insertInvisibleCharacter,
  invisibleCharacterArbitrary,
  userTextArbitrary,
} from './inputArbitraries';

describe.each([
  ['normalizeSingleLine', normalizeSingleLine],
  ['normalizeMultiline', normalizeMultiline],
])('%s', (_name, normalizeText) => {
  it.each([
    ['surrounding whitespace', '\u00A0 Ana\u3000\n', 'Ana'],
    ['decomposed accents', 'Joa\u0303o', 'João'],
    ['control characters', 'A\u0000n\u001Ba\u007F', 'Ana'],
    ['bidi overrides', '\u202Egpj.exe\u202C', 'gpj.exe'],
    ['an unpaired surrogate', 'Ana\uD83E', 'Ana'],
    ['a dictation placeholder', 'Ana \uFFFC', 'Ana'],
  ])('cleans %s', (_kind, text, expected) => {
    expect(normalizeText(text)).toBe(expected);
  });

  it.each([
    ['a joined emoji', '👩🏽\u200D🎤'],
    ['an emoji with a variation selector', '❤\uFE0F\u200D🔥'],
    ['an emoji that is also punctuation', '‼\uFE0F'],
    ['a keycap', '1\uFE0F\u20E3'],
    ['a flag with tags', '🏴\u{E0067}\u{E0062}\u{E0073}\u{E0063}\u{E0074}\u{E007F}'],
    ['a Persian non-joiner', 'می\u200Cخواهم'],
    ['a Sinhala joiner', 'ශ්\u200Dරී'],
    ['smart punctuation', '“It’s 5² — ½”'],
  ])('keeps %s', (_kind, text) => {
    expect(normalizeText(text)).toBe(text);
  });

  it('returns an empty string for text that displays nothing', () => {
    const unit = fc.oneof(
      invisibleCharacterArbitrary,
      fc.constantFrom(...' \n\u2800\u3164\u115F\u034F'),
    );
    assertProperty(fc.string({ unit }), (text) => {
      expect(normalizeText(text)).toBe('');
    });
  });

  it('removes an invisible character anywhere in Latin text', () => {
    assertProperty(insertInvisibleCharacter('João, 2 baixos'), (text) => {
      expect(normalizeText(text)).toBe('João, 2 baixos');
    });
  });

  it('is idempotent, so the server agrees with the form', () => {
    assertProperty(userTextArbitrary.map(normalizeText), (text) => {
      expect(normalizeText(text)).toBe(text);
    });
  });

  it('limits a stack of combining marks to ten', () => {
    expect(normalizeText(`x${'\u0301\u0316'.repeat(100_000)}`)).toHaveLength(11);
  });
});

describe('line breaks', () => {
  it('become one space in a single line', () => {
    expect(normalizeSingleLine('Os \t Três\r\n\r\nTons')).toBe('Os Três Tons');
  });

  it('become line feeds in multiline text', () => {
    expect(normalizeMultiline('a\r\nb\rc\u2028d\u0085e')).toBe('a\nb\nc\nd\ne');
  });

  it('keep their blank lines and alignment in multiline text', () => {
    expect(normalizeMultiline('Am    G\n\n  verse')).toBe('Am    G\n\n  verse');
  });
});

describe('normalizeStructuredInput', () => {
  it.each([
    ['１２，５', '12,5'],
    ['𝟓𝟎', '50'],
    ['٠٩ ۰۹ ०९', '09 09 09'],
    ['5²', '5²'],
  ])('converts %j to %j', (text, expected) => {
    expect(normalizeStructuredInput(text)).toBe(expected);
  });

  it('limits a stack of half-width sound marks to ten', () => {
    expect(normalizeStructuredInput('\uFF9E\u0301'.repeat(100_000))).toHaveLength(10);
  });
});

describe('normalizeSearchText', () => {
  it.each([
    ['  SÃO   Paulo ', 'sao paulo'],
    ['Sa\u0303o Paulo', 'sao paulo'],
    ['Ji–Paraná', 'ji parana'],
    ['Łódź', 'lodz'],
    ['İstanbul Diyarbakır', 'istanbul diyarbakir'],
    ['Gießen GIEẞEN', 'giessen giessen'],
    ['Tromsø Næstved Þór', 'tromso naestved thor'],
    ['Đà Nẵng', 'da nang'],
    ["d'Oeste d’Oeste d´Oeste dʼOeste", 'd oeste d oeste d oeste d oeste'],
    ['ＡＣ／ＤＣ 𝓑𝓸𝓫', 'ac dc bob'],
    ['ΒΌΛΟΣ', 'βολοσ'],
    ['Bob 🥁❤️', 'bob'],
    ['バンド 서울 संगीत', 'バンド 서울 संगीत'],
    ['?!', ''],
  ])('converts %j to %j', (text, expected) => {
    expect(normalizeSearchText(text)).toBe(expected);
  });

  it('treats composed and decomposed text alike', () => {
    assertProperty(userTextArbitrary, (text) => {
      expect(normalizeSearchText(text.normalize('NFD'))).toBe(normalizeSearchText(text));
    });
  });
});

describe('truncateText', () => {
  it.each([
    ['drums', 9, 'drums'],
    ['drums', 4, 'drum'],
    ['drums', 0, ''],
    ['a🥁', 2, 'a'],
    ['a🥁b', 3, 'a🥁'],
  ])('truncates %j at %d to %j', (text, maxLength, expected) => {
    expect(truncateText(text, maxLength)).toBe(expected);
  });

  it('never leaves an unpaired surrogate', () => {
    assertProperty(fc.tuple(fc.string({ unit: 'binary' }), fc.nat(20)), ([text, maxLength]) => {
      expect(truncateText(text, maxLength)).not.toMatch(/[\uD800-\uDBFF]$/);
    });
  });
});

describe('normalizeEmail', () => {
  it.each([
    ' Ana@Example.com ',
    'ana@example. com',
    'ana @ example.com.',
    'ａｎａ＠ｅｘａｍｐｌｅ．ｃｏｍ',
    '\u202Aana@example.com\u202C\n',
    'Ana Lima <ana@example.com>',
    'mailto:ana@example.com?subject=Gig',
  ])('reads %j', (text) => {
    expect(normalizeEmail(text)).toBe('ana@example.com');
  });

  it('restores an apostrophe that smart punctuation replaced', () => {
    expect(normalizeEmail('o’brien@example.com')).toBe("o'brien@example.com");
  });

  it.each(['ana.lima+gigs@example.com', 'ana lima@example.com'])(
    'does not turn %j into another address',
    (text) => {
      expect(normalizeEmail(text)).toBe(text);
    },
  );
});
