import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { reportError } from '../../lib/sentry';
import type { SpeechEngine } from '../NotesAdapters';

// Android never answers when an installed engine fails to start.
const VOICE_LIST_TIMEOUT_MS = 5000;

// On iOS a rate of 2 selects the synthesizer's maximum, which is far more than twice its default.
const IOS_FAST_RATE_SLOPE = 0.3;

export const nativeSpeech: SpeechEngine = {
  listVoiceLanguages() {
    return new Promise((resolve) => {
      const timeout = setTimeout(() => resolve([]), VOICE_LIST_TIMEOUT_MS);
      Speech.getAvailableVoicesAsync()
        .then((voices) => resolve(voices.map(({ language }) => language)))
        .catch(() => resolve([]))
        .finally(() => clearTimeout(timeout));
    });
  },

  speak({ text, language, rate, onWord, onDone, onError }) {
    // `speak` appends to the engine's queue.
    nativeSpeech.stop();
    Speech.speak(text, {
      // Android passes the tag to `Locale(language)`, which does not parse a region.
      language,
      rate: Platform.OS === 'ios' && rate > 1 ? 1 + (rate - 1) * IOS_FAST_RATE_SLOPE : rate,
      onBoundary: ({ charIndex }: { charIndex: number }) => onWord(charIndex),
      onDone,
      onError,
      // The system can also stop an utterance, and then `onDone` never follows.
      onStopped: onError,
    });
  },

  stop() {
    Speech.stop().catch(reportError);
  },
};
