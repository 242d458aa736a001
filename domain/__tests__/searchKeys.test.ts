import { buildSearchKeys } from '../searchKeys';

const EMPTY_PROFILE = { instruments: [], genres: [], commitment: null, isSubstitute: false };

describe('buildSearchKeys', () => {
  it('returns no key for a profile without searchable values', () => {
    expect(buildSearchKeys(EMPTY_PROFILE)).toEqual([]);
  });

  it('returns a key for each instrument, genre and pair', () => {
    const profile = { ...EMPTY_PROFILE, instruments: ['drums', 'bass'], genres: ['jazz'] };

    expect(buildSearchKeys(profile)).toEqual([
      'i:drums',
      'i:bass',
      'g:jazz',
      'i:drums|g:jazz',
      'i:bass|g:jazz',
    ]);
  });

  it('returns a key for the commitment', () => {
    expect(buildSearchKeys({ ...EMPTY_PROFILE, commitment: 'for_fun' })).toEqual(['c:for_fun']);
  });

  it('returns a key for a substitute', () => {
    expect(buildSearchKeys({ ...EMPTY_PROFILE, isSubstitute: true })).toEqual(['substitute']);
  });

  it("repeats a substitute's instrument key with the substitute prefix", () => {
    const profile = { ...EMPTY_PROFILE, instruments: ['drums'], isSubstitute: true };

    expect(buildSearchKeys(profile)).toEqual(['i:drums', 'substitute', 'substitute|i:drums']);
  });
});
