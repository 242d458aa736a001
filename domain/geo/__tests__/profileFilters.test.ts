import fc from 'fast-check';
import { COMMITMENTS, GENRES, INSTRUMENTS, PROFILE_TYPES, SKILL_LEVELS } from '../../catalog';
import { buildSearchKeys } from '../../searchKeys';
import { DAY_MS } from '../../time';
import { matchesIndexedFilters } from '../../../benchmarks/support/memoryGeoSource';
import {
  countActiveFilters,
  EMPTY_PROFILE_FILTERS,
  matchesProfileFilters,
  planIndexedFilters,
} from '../profileFilters';
import { PROPERTY_OPTIONS } from './arbitraries';

const NOW = Date.UTC(2027, 0, 1);

const JAZZ_DRUMMER = {
  type: 'musician',
  instruments: ['drums'],
  genres: ['jazz', 'samba'],
  level: 'advanced',
  commitment: 'paid_gigs',
  isSubstitute: false,
  lastActiveAt: NOW,
};

function buildFilters(overrides) {
  return { ...EMPTY_PROFILE_FILTERS, ...overrides };
}

function createSelectionArbitrary(values) {
  return fc.oneof(
    fc.constant([]),
    fc.subarray([...values], { maxLength: 3 }),
    fc.subarray([...values]),
  );
}

const filtersArbitrary = fc.record({
  types: createSelectionArbitrary(PROFILE_TYPES),
  instruments: createSelectionArbitrary(INSTRUMENTS),
  genres: createSelectionArbitrary(GENRES),
  levels: createSelectionArbitrary(SKILL_LEVELS),
  commitments: createSelectionArbitrary(COMMITMENTS),
  isSubstitute: fc.boolean(),
  isRecentlyActive: fc.boolean(),
});

const profileArbitrary = fc.record({
  type: fc.constantFrom(...PROFILE_TYPES),
  instruments: fc.subarray([...INSTRUMENTS]),
  genres: fc.subarray([...GENRES]),
  level: fc.constantFrom(null, ...SKILL_LEVELS),
  commitment: fc.constantFrom(null, ...COMMITMENTS),
  isSubstitute: fc.boolean(),
  lastActiveAt: fc.constant(NOW),
});

describe('countActiveFilters', () => {
  it('returns 0 for the empty filters', () => {
    expect(countActiveFilters(EMPTY_PROFILE_FILTERS)).toBe(0);
  });

  it('counts filters, not their values', () => {
    expect(countActiveFilters(buildFilters({ genres: ['jazz', 'rock'], isSubstitute: true }))).toBe(
      2,
    );
  });
});

describe('matchesProfileFilters', () => {
  it.each([
    {},
    { genres: ['rock', 'jazz'] },
    { genres: ['jazz'], instruments: ['drums'] },
    { types: ['musician'], levels: ['advanced'], commitments: ['paid_gigs'] },
  ])('accepts a jazz drummer for %j', (filters) => {
    expect(matchesProfileFilters(JAZZ_DRUMMER, buildFilters(filters), NOW)).toBe(true);
  });

  it.each([
    { types: ['band'] },
    { genres: ['rock'] },
    { genres: ['jazz'], instruments: ['bass'] },
    { levels: ['beginner'] },
    { commitments: ['for_fun'] },
    { isSubstitute: true },
  ])('rejects a jazz drummer for %j', (filters) => {
    expect(matchesProfileFilters(JAZZ_DRUMMER, buildFilters(filters), NOW)).toBe(false);
  });

  it('rejects a profile without a level when every level is selected', () => {
    const filters = buildFilters({ levels: [...SKILL_LEVELS] });

    expect(matchesProfileFilters({ ...JAZZ_DRUMMER, level: null }, filters, NOW)).toBe(false);
  });

  it('treats a profile as recently active for 30 days', () => {
    const filters = buildFilters({ isRecentlyActive: true });

    expect(matchesProfileFilters(JAZZ_DRUMMER, filters, NOW + 30 * DAY_MS)).toBe(true);
    expect(matchesProfileFilters(JAZZ_DRUMMER, filters, NOW + 30 * DAY_MS + 1)).toBe(false);
  });
});

describe('planIndexedFilters', () => {
  it.each([
    [{}, []],
    [{ instruments: ['drums'], genres: ['jazz'] }, ['i:drums|g:jazz']],
    [{ instruments: ['drums'], isSubstitute: true }, ['substitute|i:drums']],
    [{ commitments: ['for_fun'] }, ['c:for_fun']],
    [{ commitments: ['for_fun'], isSubstitute: true }, ['substitute']],
  ])('plans %j as the search keys %j', (filters, expected) => {
    expect(planIndexedFilters(buildFilters(filters)).searchKeys).toEqual(expected);
  });

  it('uses the shorter list when the pairs do not fit', () => {
    const filters = buildFilters({
      instruments: INSTRUMENTS.slice(0, 10),
      genres: ['jazz', 'mpb'],
    });

    expect(planIndexedFilters(filters).searchKeys).toEqual(['g:jazz', 'g:mpb']);
  });

  it('indexes types and levels beside the search keys when they fit', () => {
    const filters = buildFilters({ types: ['band'], levels: ['advanced'], genres: ['jazz'] });

    expect(planIndexedFilters(filters)).toEqual({
      types: ['band'],
      levels: ['advanced'],
      searchKeys: ['g:jazz'],
    });
  });

  it('omits the type filter when every type is selected', () => {
    expect(planIndexedFilters(buildFilters({ types: [...PROFILE_TYPES] })).types).toEqual([]);
  });

  it('never excludes a matching profile', () => {
    fc.assert(
      fc.property(profileArbitrary, filtersArbitrary, (profile, filters) => {
        fc.pre(matchesProfileFilters(profile, filters, NOW));
        const storedProfile = { ...profile, searchKeys: buildSearchKeys(profile) };

        expect(matchesIndexedFilters(storedProfile, planIndexedFilters(filters))).toBe(true);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it("stays within Firestore's query limits", () => {
    fc.assert(
      fc.property(filtersArbitrary, (filters) => {
        const { types, levels, searchKeys } = planIndexedFilters(filters);

        const lengths = [types.length, levels.length, searchKeys.length].filter(Boolean);
        const disjunctionCount = lengths.reduce((product, length) => product * length, 1);
        expect(disjunctionCount).toBeLessThanOrEqual(30);
        expect(disjunctionCount * (4 + lengths.length) + 2).toBeLessThanOrEqual(100);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
