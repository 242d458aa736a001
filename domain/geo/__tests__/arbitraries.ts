import fc from 'fast-check';

export const PROPERTY_OPTIONS = { seed: 7, numRuns: 200 };

/** Uniform in [min, max]. `fc.double` would put most values next to zero. */
export function createUniformArbitrary(min: number, max: number) {
  return fc.integer({ min: 0, max: 1e9 }).map((value) => min + ((max - min) * value) / 1e9);
}

/** Favours the poles, the antimeridian and the borders of top-level cells. */
export const pointArbitrary = fc.record({
  lat: fc.oneof(createUniformArbitrary(-90, 90), fc.constantFrom(-90, -89.9, -45, 0, 89.6, 90)),
  lng: fc.oneof(createUniformArbitrary(-180, 180), fc.constantFrom(-180, -45, 0, 179.99, 180)),
});

export const radiusArbitrary = fc.integer({ min: 5, max: 100 });
export const bearingArbitrary = createUniformArbitrary(0, 360);
export const fractionArbitrary = createUniformArbitrary(0, 1);
