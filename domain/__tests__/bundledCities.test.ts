import fc from 'fast-check';
import { readCityIndex } from '@dev/readCityIndex';
import { citySchema } from '../city';
import { convertRowToCity } from '../cityIndex';
import { searchCityIndex } from '../citySearch';
import { findNearestCity } from '../nearestCity';
import { buildSearchKey } from '../wordKeys';
import { assertProperty } from './inputArbitraries';

const cityIndex = readCityIndex();
const searchCities = (query) => searchCityIndex(cityIndex, query);
const findCityAt = (point) => findNearestCity(cityIndex, point);
const cities = cityIndex.rows.map((row) => convertRowToCity(cityIndex, row));

describe('the bundled city list', () => {
  it('is sorted by the current buildSearchKey, as the binary search requires', () => {
    const keys = cities.map(({ name }) => buildSearchKey(name));

    expect(keys.filter((key, index) => key < keys[index - 1])).toEqual([]);
  });

  it('has only cities that citySchema accepts', () => {
    expect(cities.filter((city) => !citySchema.safeParse(city).success)).toEqual([]);
  });
});

describe('searchCities', () => {
  it.each([
    ['sao paulo', 'São Paulo', 'BR'],
    [' SA\u0303O\u00A0PAULO\u200B ', 'São Paulo', 'BR'],
    ['lodz', 'Łódź', 'PL'],
    ['istanbul', 'Istanbul', 'TR'],
    ['İstanbul', 'Istanbul', 'TR'],
    ['ji parana', 'Ji-Paraná', 'BR'],
    ['santa barbara doeste', "Santa Bárbara d'Oeste", 'BR'],
    ['lisboa', 'Lisbon', 'PT'],
    ['saint louis', 'St. Louis', 'US'],
    ['valencia, españa', 'Valencia', 'ES'],
  ])('answers %j with %s first', (query, name, countryCode) => {
    expect(searchCities(query)[0]).toMatchObject({ name, countryCode });
  });

  it.each([
    ['campinas sp', 'Campinas', 'São Paulo'],
    ['Campinas - SP', 'Campinas', 'São Paulo'],
    ['Campinas/SP, Brasil', 'Campinas', 'São Paulo'],
    ['paris, texas', 'Paris', 'Texas'],
    ['paris tex', 'Paris', 'Texas'],
    ['London, ON', 'London', 'Ontario'],
    ['brasilia df', 'Brasília', 'Distrito Federal'],
  ])('answers %j with %s in %s first', (query, name, region) => {
    expect(searchCities(query)[0]).toMatchObject({ name, region });
  });

  it('lists each town named Bom Jesus with its state', () => {
    const towns = searchCities('bom jesus').filter(({ name }) => name === 'Bom Jesus');

    expect(towns.map(({ region }) => region).sort()).toEqual([
      'Paraíba',
      'Piauí',
      'Rio Grande do Norte',
      'Rio Grande do Sul',
      'Santa Catarina',
    ]);
  });

  it('returns at most 20 cities', () => {
    expect(searchCities('s')).toHaveLength(20);
  });

  it('finds any city by its name and region', () => {
    assertProperty(fc.nat(cities.length - 1), (index) => {
      const city = cities[index];
      expect(searchCities(`${city.name}, ${city.region}`)).toContainEqual(city);
    });
  });
});

describe('findCityAt', () => {
  it.each([
    ['Butantã', -23.571, -46.73, 'São Paulo'],
    ['Itaquera', -23.54, -46.456, 'São Paulo'],
    ['Jabaquara', -23.65, -46.645, 'São Paulo'],
    ['central Osasco', -23.53, -46.78, 'Osasco'],
    ['Copacabana', -22.971, -43.182, 'Rio de Janeiro'],
    ['the Plano Piloto', -15.794, -47.882, 'Brasília'],
    ['Times Square', 40.758, -73.985, 'New York City'],
  ])('names a fix in %s', (_place, lat, lng, expected) => {
    expect(findCityAt({ lat, lng }).name).toBe(expected);
  });
});
