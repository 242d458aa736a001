import { DAY_MS, HOUR_MS, MINUTE_MS } from '@domain/time';
import { LONG_TEXT_CONVERSATION } from './longText';
import type { SeedConversation } from './types';

export const CONVERSATIONS: SeedConversation[] = [
  {
    handles: ['nina_keys', 'mare_alta'],
    originPost: 'bassist-friday',
    isUnread: true,
    messages: [
      {
        sender: 'nina_keys',
        ageMs: 55 * MINUTE_MS,
        text: 'Hi! I play keys and synth bass, and I’m free on Friday.',
      },
      { sender: 'mare_alta', ageMs: 5 * MINUTE_MS, text: 'Just watched your video.' },
      { sender: 'mare_alta', ageMs: 4 * MINUTE_MS, text: 'That groove is exactly it.' },
      { sender: 'mare_alta', ageMs: 3 * MINUTE_MS, text: 'Can you make Wednesday?' },
    ],
  },
  {
    handles: ['nina_keys', 'estudio_aurora'],
    messages: [
      {
        sender: 'nina_keys',
        ageMs: 74 * HOUR_MS,
        text: 'Hello! Is the room with the upright free one evening next week?',
      },
      {
        sender: 'estudio_aurora',
        ageMs: 73 * HOUR_MS,
        text: 'Hi Nina! How many of you, and for how long?',
      },
      {
        sender: 'nina_keys',
        ageMs: 50 * HOUR_MS,
        text: 'Three of us, two hours. We’d like to record the rehearsal if that’s easy.',
      },
      {
        sender: 'estudio_aurora',
        ageMs: 49 * HOUR_MS,
        text: 'Very easy. We leave two microphones up and send you the files the same night.',
      },
      {
        sender: 'estudio_aurora',
        ageMs: 25 * HOUR_MS,
        text: 'I have Tuesday at 7 or Thursday at 9.',
      },
      { sender: 'nina_keys', ageMs: 24 * HOUR_MS, text: 'Tuesday at 7 then' },
    ],
  },
  {
    handles: ['nina_keys', 'oficina_do_tom'],
    messages: [
      {
        sender: 'nina_keys',
        ageMs: 9 * DAY_MS,
        text: 'One of the school’s guitars buzzes above the fifth fret. Can I drop it off?',
      },
      {
        sender: 'oficina_do_tom',
        ageMs: 8 * DAY_MS,
        text: 'Of course. It probably needs levelling, so give me a few days.',
      },
      { sender: 'oficina_do_tom', ageMs: 4 * DAY_MS, text: 'The frets are done.' },
    ],
  },
  {
    handles: ['nina_keys', 'lia_sax'],
    originPost: 'nina-filled',
    messages: [
      { sender: 'lia_sax', ageMs: 8 * DAY_MS, text: 'I’d love to do this one. Alto or tenor?' },
      { sender: 'nina_keys', ageMs: 7 * DAY_MS, text: 'Tenor, please. It’s a slow one in D flat.' },
      {
        sender: 'lia_sax',
        ageMs: 145 * HOUR_MS,
        text: 'My favourite key. Can I see it before the session?',
      },
      { sender: 'nina_keys', ageMs: 144 * HOUR_MS, text: 'Sending the chart now' },
    ],
  },
  {
    handles: ['nina_keys', 'caio_menezes'],
    messages: [
      {
        sender: 'caio_menezes',
        ageMs: 15 * DAY_MS,
        text: 'Thanks for covering on Saturday. The couple loved it.',
      },
      { sender: 'nina_keys', ageMs: 14 * DAY_MS, text: 'Any time. Good luck with the move!' },
    ],
  },
  {
    handles: ['trio_lumen', 'teatro_lamparina'],
    isUnread: true,
    messages: [
      {
        sender: 'trio_lumen',
        ageMs: 2 * DAY_MS,
        text: 'Hello! We’re a piano trio and would love to play in your Sunday series.',
      },
      {
        sender: 'teatro_lamparina',
        ageMs: 95 * MINUTE_MS,
        text: 'We have a free date next month.',
      },
      {
        sender: 'teatro_lamparina',
        ageMs: 94 * MINUTE_MS,
        text: 'Could you send a stage plan and a photo?',
      },
    ],
  },
  {
    handles: ['compasso', 'sofia_arantes'],
    originPost: 'trial-month',
    messages: [
      {
        sender: 'sofia_arantes',
        ageMs: 29 * HOUR_MS,
        text: 'Is the discount good for singing lessons too?',
      },
      {
        sender: 'compasso',
        ageMs: 28 * HOUR_MS,
        text: 'It is! We have Mondays at six or Saturdays at ten.',
      },
    ],
  },
  {
    handles: ['bob_drums', 'esquina_modal'],
    originPost: 'bob-seeks-band',
    isUnread: true,
    messages: [
      {
        sender: 'esquina_modal',
        ageMs: 18 * HOUR_MS,
        text: 'Saw your post. How do you feel about 7/8?',
      },
      { sender: 'bob_drums', ageMs: 17 * HOUR_MS, text: 'Better than I feel about 4/4.' },
      {
        sender: 'esquina_modal',
        ageMs: 70 * MINUTE_MS,
        text: 'Come on Monday, then. Eight o’clock.',
      },
    ],
  },
  {
    handles: ['mare_alta', 'bia_baixo'],
    originPost: 'bassist-friday',
    isUnread: true,
    messages: [
      {
        sender: 'bia_baixo',
        ageMs: 26 * MINUTE_MS,
        text: 'Hi! I’m free on both days and can read your charts.',
      },
    ],
  },
  {
    handles: ['estudio_aurora', 'fio_220'],
    originPost: 'rehearsal-room',
    isUnread: true,
    messages: [
      { sender: 'fio_220', ageMs: 45 * MINUTE_MS, text: 'Does the discount apply after 8 pm?' },
    ],
  },
  {
    handles: ['bar_do_beco', 'davi_guitar'],
    originPost: 'jazz-jam',
    isUnread: true,
    messages: [
      {
        sender: 'davi_guitar',
        ageMs: 35 * MINUTE_MS,
        text: 'Is there a guitar amp at the jam, or should I bring mine?',
      },
    ],
  },
  {
    handles: ['rick_valadao', 'rafa_batera'],
    originPost: 'suspended-post',
    messages: [
      { sender: 'rafa_batera', ageMs: 12 * DAY_MS, text: 'Can I hear the amp before I pay?' },
      { sender: 'rick_valadao', ageMs: 11 * DAY_MS, text: 'Deposit first, my friend.' },
    ],
  },
  {
    handles: ['zeca_trovao', 'vera_vox'],
    messages: [
      {
        sender: 'zeca_trovao',
        ageMs: 31 * HOUR_MS,
        text: 'You’re singing at my festival. No fee, great exposure.',
      },
      { sender: 'vera_vox', ageMs: 30 * HOUR_MS, text: 'No, thank you.' },
      {
        slug: 'reported-message',
        sender: 'zeca_trovao',
        ageMs: 29 * HOUR_MS,
        text: 'Then I’ll make sure that no bar in this city books you again.',
      },
    ],
  },
  LONG_TEXT_CONVERSATION,
];

/** Deleted after the messages are sent, so that Nina has a conversation with a deleted profile. */
export const DELETED_PROFILE_HANDLE = 'caio_menezes';
