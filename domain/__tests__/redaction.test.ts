import { redactErrorMessage } from '../redaction';

it.each([
  ['No user ana@example.com found', 'No user [email] found'],
  ['Cannot open earshot://sign-in-code?email=a%40b.co&code=K7MX4QTD', 'Cannot open [url]'],
  ['No route /sign-in-code?email=a%40b.co', 'No route [url]'],
  ['Invalid region -23.5614, -46.6559', 'Invalid region [coordinate], [coordinate]'],
  ['Code K7MX-4QTD was refused', 'Code [code] was refused'],
  ['Unexpected value "see you at 8"', 'Unexpected value [text]'],
])('redacts %j', (message, expectedMessage) => {
  expect(redactErrorMessage(message)).toBe(expectedMessage);
});

it('keeps a message without personal data', () => {
  const message = "Cannot read property 'name' of undefined";

  expect(redactErrorMessage(message)).toBe(message);
});
