import AsyncStorage from '@react-native-async-storage/async-storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));
jest.mock('expo-crypto', () => jest.requireActual('./expoCrypto'));
jest.mock('expo-localization', () => {
  const getLocales = jest.fn(() => [{ languageCode: 'en', languageTag: 'en-GB' }]);
  const getCalendars = jest.fn(() => [{ uses24hourClock: true, firstWeekday: 2 }]);
  return { getLocales, getCalendars, useLocales: getLocales, useCalendars: getCalendars };
});

beforeEach(() => AsyncStorage.clear());
