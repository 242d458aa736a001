import { DAY_MS, HOUR_MS, MINUTE_MS } from '@domain/time';
import { LONG_TEXT_COMMENTS } from './longText';
import type { SeedComment } from './types';

export const COMMENTS: SeedComment[] = [
  {
    slug: 'tuesday-question',
    post: 'rehearsal-room',
    author: 'lia_sax',
    ageMs: HOUR_MS,
    text: '@bob_drums is Tuesday good?',
  },
  {
    slug: 'tuesday-answer',
    post: 'rehearsal-room',
    replyTo: 'tuesday-question',
    author: 'bob_drums',
    ageMs: 40 * MINUTE_MS,
    text: 'Booked it.',
  },

  {
    slug: 'rehearsal-question',
    post: 'bassist-friday',
    author: 'wesley_baixo',
    ageMs: 100 * MINUTE_MS,
    text: 'What time is the rehearsal? I teach until six.',
  },
  {
    slug: 'rehearsal-answer',
    post: 'bassist-friday',
    replyTo: 'rehearsal-question',
    author: 'mare_alta',
    ageMs: 90 * MINUTE_MS,
    text: 'Half past seven, at @estudio_aurora.',
  },
  {
    slug: 'nina-mention',
    post: 'bassist-friday',
    author: 'lia_sax',
    ageMs: 75 * MINUTE_MS,
    text: 'If synth bass would do, @nina_keys has the best left hand in town.',
  },
  {
    slug: 'bassist-offer',
    post: 'bassist-friday',
    author: 'bia_baixo',
    ageMs: 25 * MINUTE_MS,
    text: 'I know most of your set already. Just sent you a message.',
  },

  {
    slug: 'adult-question',
    post: 'piano-lessons',
    author: 'sofia_arantes',
    ageMs: 50 * HOUR_MS,
    text: 'Do I need a piano at home? I only have a small keyboard.',
  },
  {
    slug: 'nina-comment',
    post: 'piano-lessons',
    replyTo: 'adult-question',
    author: 'nina_keys',
    ageMs: 48 * HOUR_MS,
    text: 'Five octaves are plenty for the first year.',
  },
  {
    slug: 'lesson-praise',
    post: 'piano-lessons',
    author: 'davi_guitar',
    ageMs: 8 * HOUR_MS,
    text: 'Three lessons with Nina fixed chords that I had been faking for ten years.',
  },

  {
    slug: 'jam-question',
    post: 'jazz-jam',
    author: 'nina_keys',
    ageMs: 7 * HOUR_MS,
    text: 'Has the piano been tuned, or should I bring my own keys?',
  },
  {
    slug: 'nina-reply',
    post: 'jazz-jam',
    replyTo: 'jam-question',
    author: 'bar_do_beco',
    ageMs: 6 * HOUR_MS,
    text: 'Tuned this week by @afinador_440. Just bring your hands.',
  },
  {
    slug: 'jam-newcomer',
    post: 'jazz-jam',
    author: 'bob_drums',
    ageMs: 2 * HOUR_MS,
    text: 'My first jam in this city. Put me on the list!',
  },
  {
    slug: 'jam-welcome',
    post: 'jazz-jam',
    replyTo: 'jam-newcomer',
    author: 'yumi_drums',
    ageMs: 80 * MINUTE_MS,
    text: 'Welcome! Bring your own brushes, the house pair has seen things.',
  },

  {
    slug: 'drummer-tip',
    post: 'jazz-drummer',
    author: 'otavio_bass',
    ageMs: 4 * HOUR_MS,
    text: 'Lovely people, and they pay on the night. @yumi_drums @teo_bateria have a look.',
  },
  {
    slug: 'singer-offer',
    post: 'nina-singer',
    author: 'helena_canta',
    ageMs: 22 * HOUR_MS,
    text: 'Which night of the month is it? I’d love to.',
  },
  {
    slug: 'porao-question',
    post: 'live-at-porao',
    author: 'vera_vox',
    ageMs: 2 * DAY_MS,
    text: 'Will there be tickets at the door?',
  },
  {
    slug: 'porao-answer',
    post: 'live-at-porao',
    replyTo: 'porao-question',
    author: 'porao_55',
    ageMs: 45 * HOUR_MS,
    text: 'About fifty. Come before nine.',
  },
  {
    slug: 'roda-question',
    post: 'samba-saturday',
    author: 'ju_cavaco',
    ageMs: 21 * HOUR_MS,
    text: 'Posso levar o cavaco? Vou com a @dandara_pandeiro.',
  },
  {
    slug: 'roda-answer',
    post: 'samba-saturday',
    replyTo: 'roda-question',
    author: 'ladeira_velha',
    ageMs: 19 * HOUR_MS,
    text: 'Deve! Já tem duas cadeiras esperando.',
  },
  {
    slug: 'setup-praise',
    post: 'guitar-setup',
    author: 'duda_riffs',
    ageMs: 10 * HOUR_MS,
    text: 'My guitar stays in tune now. I didn’t know that it could.',
  },

  {
    slug: 'reported-comment',
    post: 'first-band',
    author: 'zeca_trovao',
    ageMs: 2 * DAY_MS,
    text: 'Twenty songs? Sell the bass and stop wasting everyone’s time.',
  },
  {
    slug: 'first-band-invite',
    post: 'first-band',
    author: 'duda_riffs',
    ageMs: 30 * HOUR_MS,
    text: 'Twenty is nine more than I have. Come and play on Saturday.',
  },

  ...LONG_TEXT_COMMENTS,
];
