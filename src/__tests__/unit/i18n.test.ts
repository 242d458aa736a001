function loadI18n(languageCode: string) {
  jest.resetModules();
  jest.doMock('expo-localization', () => ({ getLocales: () => [{ languageCode }] }));
  return require('@/i18n');
}

beforeAll(() => {
  // Hermes implements neither.
  Reflect.deleteProperty(Intl, 'PluralRules');
  Reflect.deleteProperty(Intl, 'Locale');
});

it.each([
  ['pt', 'pt-BR'],
  ['en', 'en'],
  ['de', 'en'],
])('starts a device whose language is %s in %s', (languageCode, expected) => {
  expect(loadI18n(languageCode).i18n.language).toBe(expected);
});

it('provides Portuguese plural rules without Intl.Locale', () => {
  loadI18n('pt');

  expect(new Intl.PluralRules('pt-BR').select(0)).toBe('one');
});

it('selects the plural form of a translation', () => {
  const { i18n } = loadI18n('pt');

  expect(i18n.t('common.time.daysAgo', { count: 3 })).toBe('há 3 dias');
});
