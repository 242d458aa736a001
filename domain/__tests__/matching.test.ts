import { compareMatches, matchProfileToPost } from '../matching';

function buildProfile(overrides = {}) {
  return {
    id: 'bassist',
    type: 'musician',
    instruments: ['bass', 'vocals'],
    genres: ['samba', 'jazz'],
    availableDays: [],
    isSubstitute: false,
    lat: 0.036,
    lng: 0,
    ...overrides,
  };
}

function buildPost(overrides = {}) {
  return {
    profileId: 'band',
    category: 'seeking_musician',
    instruments: ['bass', 'drums'],
    genres: ['samba', 'funk'],
    engagement: 'one_off',
    eventAt: null,
    eventTimeZone: null,
    lat: 0,
    lng: 0,
    ...overrides,
  };
}

describe('matchProfileToPost', () => {
  it('gives the shared instruments and genres and the distance', () => {
    expect(matchProfileToPost(buildProfile(), buildPost())).toMatchObject({
      instruments: ['bass'],
      genres: ['samba'],
      distanceKm: expect.closeTo(4, 1),
    });
  });

  it.each([
    ['plays none of the instruments', { instruments: ['flute'] }],
    ['plays none of the genres', { genres: ['metal'] }],
    ['is not a musician', { type: 'school' }],
    ['is the author', { id: 'band' }],
  ])('rejects a profile that %s', (_description, overrides) => {
    expect(matchProfileToPost(buildProfile(overrides), buildPost())).toBeNull();
  });

  it.each([
    ['seeks nobody', { category: 'promotion' }],
    ['lists no instrument and no genre', { instruments: [], genres: [] }],
    ['seeks a band', { category: 'seeking_band' }],
  ])('matches no musician to a post that %s', (_description, overrides) => {
    expect(matchProfileToPost(buildProfile(), buildPost(overrides))).toBeNull();
  });

  it('accepts any genre when the post lists none', () => {
    expect(matchProfileToPost(buildProfile(), buildPost({ genres: [] }))).not.toBeNull();
  });

  it('matches a band by genre alone', () => {
    const band = buildProfile({ type: 'band', instruments: [] });

    const match = matchProfileToPost(band, buildPost({ category: 'seeking_band' }));

    expect(match).toMatchObject({ instruments: [], genres: ['samba'] });
  });

  it.each([
    ['one_off', true],
    ['permanent', false],
  ])('for a %s engagement, reports a substitute as %s', (engagement, expected) => {
    const match = matchProfileToPost(
      buildProfile({ isSubstitute: true }),
      buildPost({ engagement }),
    );

    expect(match.isAvailableAsSubstitute).toBe(expected);
  });

  it.each([
    ['fri', true],
    ['sat', false],
  ])("takes the weekday in the event's time zone: free on %s is %s", (weekday, expected) => {
    const post = buildPost({
      eventAt: Date.parse('2027-01-15T22:00:00-03:00'),
      eventTimeZone: 'America/Sao_Paulo',
    });

    const match = matchProfileToPost(buildProfile({ availableDays: [weekday] }), post);

    expect(match.isFreeOnEventDay).toBe(expected);
  });

  it("takes the weekday in the device's time zone when it does not know the event's", () => {
    const eventAt = Date.parse('2027-01-15T22:00');
    const post = buildPost({ eventAt, eventTimeZone: 'America/Unknown' });

    const match = matchProfileToPost(buildProfile({ availableDays: ['fri'] }), post);

    expect(match.isFreeOnEventDay).toBe(true);
  });
});

describe('compareMatches', () => {
  it('sorts substitutes first, then by distance', () => {
    const profiles = [{ lat: 0.018 }, { lat: 0.09, isSubstitute: true }, { lat: 0.009 }];
    const matches = profiles.map((profile) =>
      matchProfileToPost(buildProfile(profile), buildPost()),
    );

    matches.sort(compareMatches);

    expect(matches.map(({ distanceKm }) => Math.round(distanceKm))).toEqual([10, 1, 2]);
  });
});
