import fc from 'fast-check';

import { buildCityIndex } from '../cityIndex';
import { searchCityIndex } from '../citySearch';
import { findNearestCity } from '../nearestCity';
import { assertProperty } from './inputArbitraries';

function buildTestIndex(cities) {
  const defaults = {
    region: '',
    countryCode: 'BR',
    lat: 0,
    lng: 0,
    population: 1000,
    aliases: [],
    regionAliases: [],
  };
  return buildCityIndex(
    cities.map((city) => ({ ...defaults, ...city })),
    () => ['Brasil'],
  );
}

describe('searchCityIndex', () => {
  it('ranks an exact name, then a prefix, then a word prefix', () => {
    const index = buildTestIndex([
      { name: 'Taboão da Serra', population: 300_000 },
      { name: 'Serrana', population: 200_000 },
      { name: 'Serra', population: 100_000 },
    ]);

    expect(searchCityIndex(index, 'serra').map(({ name }) => name)).toEqual([
      'Serra',
      'Serrana',
      'Taboão da Serra',
    ]);
  });

  it('ranks equal matches by population', () => {
    const index = buildTestIndex([{ name: 'Santana' }, { name: 'Santos', population: 400_000 }]);

    expect(searchCityIndex(index, 'sant').map(({ name }) => name)).toEqual(['Santos', 'Santana']);
  });

  it('keeps the 20 most populous of many equal matches', () => {
    const sizesArbitrary = fc.uniqueArray(fc.integer({ min: 1, max: 999 }), { minLength: 21 });
    assertProperty(sizesArbitrary, (sizes) => {
      const cities = sizes.map((size, row) => ({ name: `Town ${row}`, population: size * 1000 }));
      const expected = [...cities].sort((a, b) => b.population - a.population).slice(0, 20);

      expect(searchCityIndex(buildTestIndex(cities), 'town')).toMatchObject(
        expected.map(({ name }) => ({ name })),
      );
    });
  });

  it('ranks a whole region abbreviation above a region prefix', () => {
    const index = buildTestIndex([
      { name: 'Bonito', region: 'Paraná', regionAliases: ['PR'], population: 90_000 },
      { name: 'Bonito', region: 'Pará', regionAliases: ['PA'] },
      { name: 'Bonito', region: 'Bahia', regionAliases: ['BA'] },
    ]);

    expect(searchCityIndex(index, 'bonito pa').map(({ region }) => region)).toEqual([
      'Pará',
      'Paraná',
    ]);
  });

  it('returns a city once when it matches in several ways', () => {
    const index = buildTestIndex([{ name: 'Xique-Xique', aliases: ['Xique'] }]);

    expect(searchCityIndex(index, 'xique')).toHaveLength(1);
  });

  it('finds a name that starts with a dotted capital I', () => {
    expect(searchCityIndex(buildTestIndex([{ name: 'İstanbul' }]), 'istanbul')).toMatchObject([
      { name: 'İstanbul' },
    ]);
  });

  it.each(['', ' - ', 'antos', 'santos xx'])('returns nothing for %j', (query) => {
    expect(searchCityIndex(buildTestIndex([{ name: 'Santos' }]), query)).toEqual([]);
  });

  it('returns nothing for oversized input', () => {
    expect(
      searchCityIndex(buildTestIndex([{ name: 'Santos' }]), 'santos'.padEnd(1_000_000)),
    ).toEqual([]);
  });
});

describe('findNearestCity', () => {
  const index = buildTestIndex([
    { name: 'Metropolis', lng: 0, population: 10_000_000 },
    { name: 'Suburb', lng: 0.2, population: 100_000 },
    { name: 'Village', lng: 0.9, population: 2000 },
    { name: 'Island', lng: 179.99 },
  ]);

  it.each([
    ['the outskirts of a large city, though a town centre is nearer', 0.15, 'Metropolis'],
    ['the centre of a town beside a large city', 0.195, 'Suburb'],
    ['the countryside near a village', 0.8, 'Village'],
    ['a point across the antimeridian', -179.99, 'Island'],
  ])('names %s', (_description, lng, expected) => {
    expect(findNearestCity(index, { lat: 0, lng }).name).toBe(expected);
  });

  it('returns null far from every city', () => {
    expect(findNearestCity(index, { lat: 0, lng: 90 })).toBeNull();
  });
});
