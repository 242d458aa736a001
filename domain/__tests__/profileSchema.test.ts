import { buildProfileValues } from '@test/support/builders';
import { profileFieldsSchema } from '../profileSchema';

const VIDEO_LINK = 'https://youtu.be/abcdefghijk';

function parseProfile(overrides) {
  return profileFieldsSchema.safeParse(buildProfileValues({ lat: -23.55, lng: -46.63 }, overrides));
}

it.each([
  ['no type', 'type', undefined, 'profileTypeRequired'],
  ['a name of 1 character', 'name', ' A ', 'nameLength'],
  ['a name of 41 characters', 'name', 'a'.repeat(41), 'nameLength'],
  ['a handle of 2 characters', 'handle', '@ab', 'handleLength'],
  ['a handle of 21 characters', 'handle', 'a'.repeat(21), 'handleLength'],
  ['an accent in the handle', 'handle', 'joão', 'handleCharacters'],
  ['a space in the handle', 'handle', 'bob drums', 'handleCharacters'],
  ['a bio of 501 characters', 'bio', 'a'.repeat(501), 'bioTooLong'],
  ['no location', 'location', null, 'locationRequired'],
  ['a number without its area code', 'whatsapp', '99123-4567', 'whatsappAreaCodeMissing'],
  ['text as the number', 'whatsapp', 'call me', 'whatsappInvalid'],
  ['a link to another site', 'youtubeLinks', ['https://example.com/1'], 'notYouTubeLink'],
  ['four videos', 'youtubeLinks', Array(4).fill(VIDEO_LINK), 'tooManyVideos'],
  ['an address of 161 characters', 'address', 'a'.repeat(161), 'addressTooLong'],
  ['opening hours of 201 characters', 'openingHours', 'a'.repeat(201), 'openingHoursTooLong'],
])('reports %s on the %s field', (_description, field, value, expectedMessage) => {
  const { issues } = parseProfile({ [field]: value }).error;

  expect(issues.map(({ path, message }) => [path[0], message])).toEqual([[field, expectedMessage]]);
});

it.each([
  ['name', 2],
  ['name', 40],
  ['handle', 3],
  ['handle', 20],
  ['bio', 500],
])('accepts a %s of %d characters', (field, length) => {
  expect(parseProfile({ [field]: 'a'.repeat(length) }).success).toBe(true);
});

it("reads a WhatsApp number with the code of the city's country", () => {
  expect(parseProfile({ whatsapp: '(11) 99123-4567' }).data.whatsapp).toBe('+5511991234567');
});

it('reads a blank WhatsApp number as none', () => {
  expect(parseProfile({ whatsapp: ' ' }).data.whatsapp).toBeNull();
});

it('drops blank and repeated video links', () => {
  const { data } = parseProfile({ youtubeLinks: [VIDEO_LINK, '', VIDEO_LINK] });

  expect(data.youtubeIds).toEqual(['abcdefghijk']);
});
