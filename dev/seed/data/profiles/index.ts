import { LONG_TEXT_PROFILES } from '../longText';
import type { SeedProfile } from '../types';
import { FOLK_AND_CLASSICAL_PROFILES } from './folkAndClassical';
import { JAZZ_PROFILES } from './jazz';
import { NEARBY_TOWN_PROFILES } from './nearbyTowns';
import { POP_PROFILES } from './pop';
import { ROCK_PROFILES } from './rock';
import { SAMBA_PROFILES } from './samba';
import { SHOP_AND_LUTHIER_PROFILES } from './shopsAndLuthiers';
import { SOUL_AND_ELECTRONIC_PROFILES } from './soulAndElectronic';
import { STUDIO_AND_SCHOOL_PROFILES } from './studiosAndSchools';
import { TEST_LOGIN_PROFILES } from './testLogins';
import { VENUE_PROFILES } from './venues';

export const PROFILES: SeedProfile[] = [
  ...TEST_LOGIN_PROFILES,
  ...JAZZ_PROFILES,
  ...SAMBA_PROFILES,
  ...ROCK_PROFILES,
  ...SOUL_AND_ELECTRONIC_PROFILES,
  ...FOLK_AND_CLASSICAL_PROFILES,
  ...STUDIO_AND_SCHOOL_PROFILES,
  ...SHOP_AND_LUTHIER_PROFILES,
  ...VENUE_PROFILES,
  ...NEARBY_TOWN_PROFILES,
  ...POP_PROFILES,
  ...LONG_TEXT_PROFILES,
];
