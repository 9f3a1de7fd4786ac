import type { SpeechEngine, Utterance } from '../../src/adapters/NotesAdapters';

/** An engine whose utterance lasts until the test calls one of its callbacks. */
export class FakeSpeech implements SpeechEngine {
  voiceLanguages = ['en-GB', 'es-ES'];
  currentUtterance: Utterance | null = null;
  readonly utterances: Utterance[] = [];

  async listVoiceLanguages() {
    return this.voiceLanguages;
  }

  speak(utterance: Utterance) {
    this.currentUtterance = utterance;
    this.utterances.push(utterance);
  }

  stop() {
    this.currentUtterance = null;
  }
}
