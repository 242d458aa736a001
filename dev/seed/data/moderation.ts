import { DAY_MS, HOUR_MS, MINUTE_MS } from '@domain/time';
import type { SeedReport } from './types';

export const MODERATOR_HANDLE = 'marta_cello';

export const BLOCK = { blocker: 'nina_keys', blocked: 'zeca_trovao', ageMs: 5 * DAY_MS };

export const BLOCKED_TERMS = ['buy followers', 'pay to play', 'pix adiantado', 'renda extra'];

export const REPORTS: SeedReport[] = [
  {
    reporter: 'rafa_batera',
    target: { type: 'post', key: 'suspended-post' },
    reason: 'fraud',
    note: 'A friend paid the deposit and never got the amp.',
    ageMs: 10 * DAY_MS,
    decision: 'suspend',
  },
  {
    reporter: 'duda_riffs',
    target: { type: 'post', key: 'reported-post' },
    reason: 'fraud',
    note: 'These are bot plays. They get your song taken down.',
    ageMs: 2 * DAY_MS,
  },
  {
    reporter: 'pedro_galvao',
    target: { type: 'post', key: 'reported-post' },
    reason: 'spam',
    note: '',
    ageMs: 6 * HOUR_MS,
  },
  {
    reporter: 'malu_bass',
    target: { type: 'comment', key: 'reported-comment' },
    reason: 'offensive',
    note: '',
    ageMs: 40 * HOUR_MS,
  },
  {
    reporter: 'vera_vox',
    target: { type: 'message', key: 'reported-message', sender: 'zeca_trovao' },
    reason: 'offensive',
    note: 'He threatened me after I turned down an unpaid gig.',
    ageMs: 28 * HOUR_MS,
  },
  {
    reporter: 'kiko_punk',
    target: { type: 'profile', key: 'garagem_47' },
    reason: 'other',
    note: 'I went there and it has closed down.',
    ageMs: 45 * MINUTE_MS,
  },
];
