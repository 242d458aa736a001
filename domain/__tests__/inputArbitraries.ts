import fc from 'fast-check';

const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 500 };

export const invisibleCharacterArbitrary = fc.constantFrom(
  ...'\u00AD\u200B\u200C\u200D\u200E\u202A\u202C\u202E\u2060\u2068\u2069\uFE0D\uFEFF',
);

/** Text that is dense in the characters that the parsers treat specially. */
export const userTextArbitrary = fc.string({
  maxLength: 30,
  unit: fc.oneof(
    fc.constantFrom(...'aZ9_@＠.,-/ \t\r\n\u00A0\u0000\u0301éİßłم語🥁', '\uD83E'),
    fc.constantFrom('@bob_drums', 'https://example.com/', 'example.org', 'ana@example.com', '👩‍🎤'),
    invisibleCharacterArbitrary,
    fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
  ),
});

/** Generates `text` with one invisible character inserted at any index. */
export function insertInvisibleCharacter(text) {
  return fc
    .tuple(fc.nat(text.length), invisibleCharacterArbitrary)
    .map(([index, character]) => text.slice(0, index) + character + text.slice(index));
}

export function assertProperty(arbitrary, assertion) {
  fc.assert(fc.property(arbitrary, assertion), PROPERTY_OPTIONS);
}
