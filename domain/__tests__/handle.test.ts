import { HANDLE_CHARACTERS_PATTERN, normalizeHandle, suggestHandle } from '../handle';
import { assertProperty, insertInvisibleCharacter, userTextArbitrary } from './inputArbitraries';

describe('normalizeHandle', () => {
  it.each(['@Bob_Drums ', ' @ bob_drums', '@@bob_drums', '＠ｂｏｂ＿ｄｒｕｍｓ'])(
    'reads %j',
    (text) => {
      expect(normalizeHandle(text)).toBe('bob_drums');
    },
  );

  it('reads the capital İ of a Turkish keyboard as i', () => {
    expect(normalizeHandle('İpek')).toBe('ipek');
  });

  it.each(['andré', 'bob drums', 'bob.drums', 'bob@drums'])(
    'leaves %j for validation to reject',
    (text) => {
      expect(normalizeHandle(text)).not.toMatch(HANDLE_CHARACTERS_PATTERN);
    },
  );

  it('ignores an invisible character at any index', () => {
    assertProperty(insertInvisibleCharacter('@bob_drums'), (text) => {
      expect(normalizeHandle(text)).toBe('bob_drums');
    });
  });
});

describe('suggestHandle', () => {
  it.each([
    ['João da Silva', 'joao_da_silva'],
    ['Bob’s Drums 🥁', 'bobs_drums'],
    ['Orquestra Sinfônica Jovem', 'orquestra_sinfonica'],
    ['U2', 'u2_'],
    ['東京事変', ''],
  ])('converts %j to %j', (name, expected) => {
    expect(suggestHandle(name)).toBe(expected);
  });

  it('returns a valid handle or an empty string', () => {
    assertProperty(userTextArbitrary, (name) => {
      expect(suggestHandle(name)).toMatch(/^([a-z0-9_]{3,20})?$/);
    });
  });
});
