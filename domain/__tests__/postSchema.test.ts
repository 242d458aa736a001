import { buildPostValues } from '@test/support/builders';
import { postFieldsSchema, postMediaSchema } from '../postSchema';

const VIDEO_LINK = 'https://youtu.be/aB3_dE-6gH8';
const EVENT_AT = Date.UTC(2027, 5, 1);

function parseFields(overrides) {
  return postFieldsSchema.safeParse(buildPostValues(overrides));
}

describe('postFieldsSchema', () => {
  it('reads a price and a discount as typed', () => {
    const { data } = parseFields({ price: 'R$ 1.234,56', discountPct: '20' });

    expect(data).toMatchObject({ price: 123456, discountPct: 20 });
  });

  it('reduces YouTube links to unique ids', () => {
    const { data } = parseFields({ youtubeLinks: [VIDEO_LINK, '', VIDEO_LINK] });

    expect(data.youtubeIds).toEqual(['aB3_dE-6gH8']);
  });

  it('accepts a title and a body of the maximum length', () => {
    expect(parseFields({ title: 'a'.repeat(80), body: 'a'.repeat(2000) }).success).toBe(true);
  });

  it.each([
    ['titleRequired', 'title', { title: '  ' }],
    ['titleTooLong', 'title', { title: 'a'.repeat(81) }],
    ['bodyTooLong', 'body', { body: 'a'.repeat(2001) }],
    ['categoryRequired', 'category', { category: null }],
    ['priceInvalid', 'price', { price: '12x de R$ 44,00' }],
    ['discountRange', 'discountPct', { price: '100', discountPct: '0' }],
    ['discountRange', 'discountPct', { price: '100', discountPct: '91' }],
    ['discountNeedsPrice', 'discountPct', { price: '', discountPct: '10' }],
    ['discountNeedsPrice', 'discountPct', { price: '0', discountPct: '10' }],
    ['eventDateRequired', 'eventAt', { category: 'gig_event' }],
    ['notYouTubeLink', 'youtubeLinks', { youtubeLinks: ['https://example.com/watch'] }],
    ['tooManyVideos', 'youtubeLinks', { youtubeLinks: Array(4).fill(VIDEO_LINK) }],
  ])('reports %s at %s (case %#)', (expectedMessage, expectedField, overrides) => {
    const { issues } = parseFields(overrides).error;

    expect(issues.map(({ message, path }) => [message, path[0]])).toEqual([
      [expectedMessage, expectedField],
    ]);
  });

  it.each([{ durationDays: 10 }, { currency: 'reais' }, { eventTimeZone: 'Brazil/Nowhere' }])(
    'rejects %j',
    (overrides) => {
      expect(parseFields(overrides).success).toBe(false);
    },
  );

  it.each([
    ['', null],
    ['0', null],
    ['80', 'hour'],
  ])('gives the price %j the unit %j', (price, expectedUnit) => {
    expect(parseFields({ price, priceUnit: 'hour' }).data.priceUnit).toBe(expectedUnit);
  });

  describe('fields that depend on the category', () => {
    const seekingFields = { instruments: ['drums'], genres: ['jazz'], engagement: 'one_off' };
    const emptySeekingFields = { instruments: [], genres: [], engagement: null };

    it.each([
      ['seeking_band', { ...seekingFields, eventAt: EVENT_AT }],
      ['seeking_musician', { ...seekingFields, eventAt: EVENT_AT }],
      ['gig_event', { ...emptySeekingFields, eventAt: EVENT_AT }],
      ['service_offer', { ...emptySeekingFields, eventAt: null }],
      ['promotion', { ...emptySeekingFields, eventAt: null }],
    ])('keeps only those of %s', (category, expectedFields) => {
      const { data } = parseFields({ category, ...seekingFields, eventAt: EVENT_AT });

      expect(data).toMatchObject(expectedFields);
    });
  });
});

describe('postMediaSchema', () => {
  it.each([
    { photoCount: 0, thumbnailUrl: null, isValid: true },
    { photoCount: 9, thumbnailUrl: 'thumbnail', isValid: true },
    { photoCount: 10, thumbnailUrl: 'thumbnail', isValid: false },
    { photoCount: 1, thumbnailUrl: null, isValid: false },
    { photoCount: 0, thumbnailUrl: 'thumbnail', isValid: false },
  ])(
    'gives $isValid for $photoCount photos and thumbnailUrl $thumbnailUrl',
    ({ photoCount, thumbnailUrl, isValid }) => {
      const photos = Array.from({ length: photoCount }, (_, index) => `photo-${index}`);

      expect(postMediaSchema.safeParse({ photos, thumbnailUrl }).success).toBe(isValid);
    },
  );
});
