import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { nativeSpeech } from '../../adapters/native/nativeSpeech';

jest.mock('expo-speech', () => ({
  getAvailableVoicesAsync: jest.fn(),
  speak: jest.fn(),
  stop: jest.fn(async () => {}),
}));

const { getAvailableVoicesAsync, speak, stop } = jest.mocked(Speech);

afterEach(() => jest.useRealTimers());

function speakAtRate(rate: number) {
  const callbacks = { onWord: jest.fn(), onDone: jest.fn(), onError: jest.fn() };
  nativeSpeech.speak({ text: 'Hola', language: 'es', rate, ...callbacks });
  return { ...callbacks, options: speak.mock.lastCall![1]! };
}

it('lists the language of each voice', async () => {
  getAvailableVoicesAsync.mockResolvedValue([{ language: 'es-ES' } as Speech.Voice]);

  expect(await nativeSpeech.listVoiceLanguages()).toEqual(['es-ES']);
});

it('lists no voices when the engine fails', async () => {
  getAvailableVoicesAsync.mockRejectedValue(new Error('Unable to get voices'));

  expect(await nativeSpeech.listVoiceLanguages()).toEqual([]);
});

it('lists no voices when the engine never answers', async () => {
  jest.useFakeTimers();
  getAvailableVoicesAsync.mockReturnValue(new Promise(() => {}));

  const languages = nativeSpeech.listVoiceLanguages();
  jest.advanceTimersByTime(5000);

  expect(await languages).toEqual([]);
});

it("clears the engine's queue before it speaks", () => {
  speakAtRate(1);

  expect(stop.mock.invocationCallOrder[0]).toBeLessThan(speak.mock.invocationCallOrder[0]!);
  expect(speak).toHaveBeenCalledWith('Hola', expect.objectContaining({ language: 'es', rate: 1 }));
});

it('flattens rates above 1 on iOS only', () => {
  expect(speakAtRate(0.5).options.rate).toBe(0.5);
  expect(speakAtRate(2).options.rate).toBe(Platform.OS === 'ios' ? 1.3 : 2);
});

it('reports word boundaries, the end and errors', () => {
  const { options, onWord, onDone, onError } = speakAtRate(1);

  Reflect.apply(options.onBoundary!, undefined, [{ charIndex: 5, charLength: 3 }]);
  Reflect.apply(options.onDone!, undefined, []);
  Reflect.apply(options.onError!, undefined, [new Error()]);

  expect(onWord).toHaveBeenCalledWith(5);
  expect(onDone).toHaveBeenCalledTimes(1);
  expect(onError).toHaveBeenCalledTimes(1);
});

it('reports an utterance that the system stops as an error', () => {
  const { options, onError } = speakAtRate(1);

  Reflect.apply(options.onStopped!, undefined, []);

  expect(onError).toHaveBeenCalledTimes(1);
});
