import { createFormatters, formatDuration } from '../../utils/formatting';

const english = createFormatters('en');
const spanish = createFormatters('es');
const now = new Date(2027, 0, 11, 23, 30);

beforeEach(() => jest.useFakeTimers({ now }));
afterEach(() => jest.useRealTimers());

it('formats a calendar date in each language', () => {
  expect(english.formatDate('2027-01-14')).toBe('Thu 14 Jan');
  expect(spanish.formatDate('2027-01-14')).toBe('jue 14 ene');
});

it('capitalizes a long date', () => {
  expect(english.formatLongDate(now)).toBe('Monday 11 January');
  expect(spanish.formatLongDate(now)).toBe('Lunes 11 de enero');
});

it('adds the year to a date in another year', () => {
  expect(english.formatDate('2026-12-21')).toBe('Mon 21 Dec 2026');
  expect(spanish.formatLongDate('2026-12-21')).toBe('Lunes 21 de diciembre de 2026');
});

it.each([
  [new Date(2027, 0, 10, 23, 59), 'Yesterday, 23:59'],
  [new Date(2027, 0, 11, 9, 5), 'Today, 9:05'],
  [new Date(2027, 0, 12, 0, 10), 'Tomorrow, 0:10'],
  [new Date(2027, 0, 13, 18, 0), 'Wed 13 Jan, 18:00'],
])('names the calendar day of %s', (date, expected) => {
  expect(english.formatRelativeDateTime(date, now)).toBe(expected);
});

it.each([
  [0, '0:00'],
  [20.9, '0:20'],
  [3600, '60:00'],
  [-1, '0:00'],
])('formats %d seconds as %s', (durationSec, expected) => {
  expect(formatDuration(durationSec)).toBe(expected);
});

it.each([
  [0, '0 B'],
  [999_900, '1 MB'],
  [1_240_000, '1.2 MB'],
  [74_400_000, '74 MB'],
  [20_000_000_000, '20 GB'],
])('formats %d bytes as %s', (byteCount, expected) => {
  expect(english.formatBytes(byteCount)).toBe(expected);
});

it('uses a decimal comma in Spanish', () => {
  expect(spanish.formatDecimal(1.5)).toBe('1,5');
});
