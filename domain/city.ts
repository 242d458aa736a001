import { z } from 'zod';

import { coordinatesSchema } from './geo/coordinates';
import { normalizeSingleLine } from './text';

const MAX_PLACE_NAME_LENGTH = 80;

const placeNameSchema = z.string().overwrite(normalizeSingleLine).max(MAX_PLACE_NAME_LENGTH);

export const citySchema = coordinatesSchema.extend({
  name: placeNameSchema.min(1),
  /** The state or province. Empty for a city that has none, such as Singapore. */
  region: placeNameSchema,
  /** ISO 3166 alpha-2. */
  countryCode: z.string().regex(/^[A-Z]{2}$/),
});

export type City = z.infer<typeof citySchema>;
