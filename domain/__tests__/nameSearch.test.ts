import fc from 'fast-check';

import { buildNameTokens, getNameQueryToken, matchesNameQuery } from '../nameSearch';
import { assertProperty, userTextArbitrary } from './inputArbitraries';

const PROFILE = { name: 'João D’Ávila Percussionista', handle: 'bob_drums' };
const MATCHING_QUERIES = [
  'j',
  'JOÃO ',
  'joa\u0303o',
  'jo\uFEFFao',
  "d'avila",
  'davila',
  'ávila joão',
  'percussionista',
  '@Bob_Drums',
  '@bob_',
  'bobdr',
  'drums',
];

describe('buildNameTokens', () => {
  it('lists each prefix once, from every word of the name and handle', () => {
    expect(buildNameTokens('Zé Li', 'zed')).toEqual(['z', 'ze', 'zel', 'zeli', 'l', 'li', 'zed']);
  });

  it.each(MATCHING_QUERIES)('includes the token of the query %j', (query) => {
    expect(buildNameTokens(PROFILE.name, PROFILE.handle)).toContain(getNameQueryToken(query));
  });

  it('includes the token of any query that matches', () => {
    assertProperty(fc.tuple(userTextArbitrary, fc.nat(40)), ([name, queryLength]) => {
      const query = name.slice(0, queryLength);
      fc.pre(matchesNameQuery({ name, handle: 'bob' }, query));
      expect(buildNameTokens(name, 'bob')).toContain(getNameQueryToken(query));
    });
  });
});

describe('getNameQueryToken', () => {
  it('selects the longest term', () => {
    expect(getNameQueryToken('Zé da Sanfona')).toBe('sanfona');
  });

  it.each(['', ' @ ', '🥁'])('returns null for %j', (query) => {
    expect(getNameQueryToken(query)).toBeNull();
  });

  it('returns null for oversized input', () => {
    expect(getNameQueryToken('a'.repeat(1_000_000))).toBeNull();
  });
});

describe('matchesNameQuery', () => {
  it.each(MATCHING_QUERIES)('accepts %j', (query) => {
    expect(matchesNameQuery(PROFILE, query)).toBe(true);
  });

  it.each(['', '@', 'oao', 'joao silva', 'percussionistas', '@bob_bass'])('rejects %j', (query) => {
    expect(matchesNameQuery(PROFILE, query)).toBe(false);
  });
});
