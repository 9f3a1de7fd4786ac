import type { SpeechEngine } from '../../src/adapters/NotesAdapters';

// Browsers load their voices after the first request, and send no event when there are none.
const VOICE_LOAD_TIMEOUT_MS = 1000;

export const previewSpeech: SpeechEngine = {
  async listVoiceLanguages() {
    if (speechSynthesis.getVoices().length === 0) {
      await new Promise((resolve) => {
        speechSynthesis.onvoiceschanged = resolve;
        setTimeout(resolve, VOICE_LOAD_TIMEOUT_MS);
      });
    }
    return speechSynthesis.getVoices().map(({ lang }) => lang);
  },

  speak({ text, language, rate, onWord, onDone, onError }) {
    const utterance = new SpeechSynthesisUtterance(text);
    utterance.lang = language;
    utterance.rate = rate;
    utterance.onboundary = ({ charIndex }) => onWord(charIndex);
    utterance.onend = onDone;
    utterance.onerror = onError;
    speechSynthesis.cancel();
    speechSynthesis.speak(utterance);
  },

  stop: () => speechSynthesis.cancel(),
};
