import { findBlockedTerm } from '../blockedTerms';
import { assertProperty, insertInvisibleCharacter } from './inputArbitraries';

const TERMS = ['scam', 'Pirâmide financeira'];

describe('findBlockedTerm', () => {
  it.each(['SCAM!', 'a scám', 'the scam’s end', '#scam', 'ｓｃａｍ', '𝐬𝐜𝐚𝐦', 'big_scam'])(
    'finds the word in %j',
    (text) => {
      expect(findBlockedTerm(text, TERMS)).toBe('scam');
    },
  );

  it.each(['uma piramide financeira', 'PIRÂMIDE\n financeira', 'pirâmide-financeira'])(
    'finds the phrase in %j',
    (text) => {
      expect(findBlockedTerm(text, TERMS)).toBe('Pirâmide financeira');
    },
  );

  it.each(['scampi', 'escama', 'pirâmide', 'pirâmide não financeira'])(
    'finds nothing in %j',
    (text) => {
      expect(findBlockedTerm(text, TERMS)).toBeNull();
    },
  );

  it.each(['', '🥁', 'bass player'])('never matches an empty term in %j', (text) => {
    expect(findBlockedTerm(text, ['', ' ', '!'])).toBeNull();
  });

  it('ignores an invisible character at any index', () => {
    assertProperty(insertInvisibleCharacter('a scam here'), (text) => {
      expect(findBlockedTerm(text, TERMS)).toBe('scam');
    });
  });
});
