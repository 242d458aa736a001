import { DAY_MS, HOUR_MS, MINUTE_MS } from '@domain/time';
import { LONG_TEXT_CONNECTIONS } from './longText';
import type { SeedConnection } from './types';

export const CONNECTIONS: SeedConnection[] = [
  { from: 'lia_sax', to: 'nina_keys', ageMs: 40 * DAY_MS },
  { from: 'nina_keys', to: 'otavio_bass', ageMs: 35 * DAY_MS },
  { from: 'nina_keys', to: 'estudio_aurora', ageMs: 28 * DAY_MS },
  { from: 'bar_do_beco', to: 'nina_keys', ageMs: 21 * DAY_MS },
  { from: 'nina_keys', to: 'andorinha_torta', ageMs: 16 * DAY_MS },
  { from: 'nina_keys', to: 'oficina_do_tom', ageMs: 10 * DAY_MS },
  { from: 'nina_keys', to: 'bob_drums', ageMs: 2 * DAY_MS },
  { from: 'nina_keys', to: 'garoa_azul', ageMs: 3 * DAY_MS, isPending: true },
  { from: 'nina_keys', to: 'teatro_lamparina', ageMs: DAY_MS, isPending: true },
  { from: 'elias_teclas', to: 'nina_keys', ageMs: 27 * HOUR_MS, isPending: true },
  { from: 'helena_canta', to: 'nina_keys', ageMs: 50 * MINUTE_MS, isPending: true },

  { from: 'trio_lumen', to: 'bar_do_beco', ageMs: 30 * DAY_MS },
  { from: 'otavio_bass', to: 'trio_lumen', ageMs: 29 * DAY_MS },
  { from: 'compasso', to: 'afinador_440', ageMs: 25 * DAY_MS },

  { from: 'bob_drums', to: 'lia_sax', ageMs: 6 * DAY_MS },
  { from: 'bob_drums', to: 'estudio_aurora', ageMs: 4 * DAY_MS },
  { from: 'yumi_drums', to: 'bob_drums', ageMs: HOUR_MS, isPending: true },

  { from: 'mare_alta', to: 'porao_55', ageMs: 45 * DAY_MS },
  { from: 'caetano_trompete', to: 'mare_alta', ageMs: 38 * DAY_MS },
  { from: 'mare_alta', to: 'compacto_duplo', ageMs: 20 * DAY_MS },
  { from: 'mare_alta', to: 'estudio_aurora', ageMs: 14 * DAY_MS },
  { from: 'bia_baixo', to: 'mare_alta', ageMs: 30 * MINUTE_MS, isPending: true },

  { from: 'marta_cello', to: 'cecilia_violino', ageMs: 33 * DAY_MS },
  { from: 'rick_valadao', to: 'palheta_perdida', ageMs: 24 * DAY_MS },

  ...LONG_TEXT_CONNECTIONS,
];
