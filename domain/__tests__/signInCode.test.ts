import { SIGN_IN_CODE_ALPHABET, signInCodeSchema } from '../signInCode';

it.each([
  'K7MX4QTD',
  'k7mx-4qtd',
  ' K7 MX 4Q TD\n',
  'K7MX\u20134QTD',
  'K7MX\u00A0\u200B4QTD',
  'https://earshot.test/web/sign-in?lang=en&email=code%3Dana%40earshot.test&code=K7MX4QTD',
  '<earshot://sign-in-code?code=K7MX4QTD&email=ana%40earshot.test>',
])('reads %j', (text) => {
  expect(signInCodeSchema.parse(text)).toBe('K7MX4QTD');
});

it.each(['', 'K7MX4QT', 'K7MX4QTDD', 'K7MX-4QT0', 'https://earshot.test/web/sign-in?lang=en'])(
  'refuses %j with signInCodeFormat',
  (text) => {
    expect(signInCodeSchema.safeParse(text).error.issues).toMatchObject([
      { message: 'signInCodeFormat' },
    ]);
  },
);

it('has no look-alike characters in its alphabet', () => {
  expect(SIGN_IN_CODE_ALPHABET).not.toMatch(/[0O1IL2Z5S8BUV]/);
});
