import { act, renderHook } from '@testing-library/react-native';
import { MINUTE_MS } from '@domain/time';
import { i18n } from '@/i18n';
import { useFormatters } from '@/i18n/useFormatters';

beforeEach(() => i18n.changeLanguage('en'));
afterEach(() => jest.useRealTimers());

it('formats a price from cents with two decimals', () => {
  const { result } = renderHook(useFormatters);

  expect(result.current.formatPrice(8000, 'BRL')).toBe('R$80.00');
});

it('formats a price of zero as "Free"', () => {
  const { result } = renderHook(useFormatters);

  expect(result.current.formatPrice(0, 'BRL')).toBe('Free');
});

it('formats a distance under one kilometre as "1 km"', () => {
  const { result } = renderHook(useFormatters);

  expect(result.current.formatDistance(0.2)).toBe('1 km');
});

it('follows a change of language', async () => {
  const { result } = renderHook(useFormatters);

  await act(() => i18n.changeLanguage('pt-BR'));

  expect(result.current.formatPrice(123_450, 'BRL')).toBe('R$\u00a01.234,50');
});

it('advances a relative age as time passes', () => {
  jest.useFakeTimers();
  const createdAt = Date.now();
  const { result } = renderHook(useFormatters);

  act(() => jest.advanceTimersByTime(5 * MINUTE_MS));

  expect(result.current.formatRelativeAge(createdAt)).toBe('5 min ago');
});
