import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';

import { useAdapters } from '../context/AdaptersContext';
import { useAppSelector } from '../store/hooks';
import type { Language } from '../types/records';
import type { Sentence } from '../utils/speech/sentences';
import { useExclusivePlayback } from './useExclusivePlayback';

export type SpeechProblem = 'noEngine' | 'noVoice' | 'failed';

export type ReadAloud = {
  isPlaying: boolean;
  problem: SpeechProblem | null;
  /** Null until reading starts or a sentence is chosen, and again after the last sentence. */
  sentenceIndex: number | null;
  /** The offset of the spoken word in the sentence, where the engine reports it. */
  wordOffset: number | null;
  play: () => void;
  pause: () => void;
  selectSentence: (index: number) => void;
  dismissProblem: () => void;
};

/** A new object restarts the utterance, even for the same index. */
type Position = { index: number };

/** Speaks one sentence at a time. Android cannot pause, so resuming repeats the sentence. */
export function useReadAloud(
  sentences: Sentence[],
  language: Language,
  startsSpeaking: boolean,
): ReadAloud {
  const { speech } = useAdapters();
  const rate = useAppSelector((state) => state.settings.ttsRate);
  const [status, setStatus] = useState<'stopped' | 'starting' | 'speaking' | 'failed'>(
    startsSpeaking ? 'starting' : 'stopped',
  );
  const [voiceLanguages, setVoiceLanguages] = useState<string[] | null>(null);
  const [position, setPosition] = useState<Position | null>(null);
  const [word, setWord] = useState<{ position: Position; offset: number } | null>(null);

  const pause = useCallback(() => setStatus('stopped'), []);
  const selectSentence = useCallback((index: number) => setPosition({ index }), []);
  const playback = useExclusivePlayback(pause);
  useFocusEffect(useCallback(() => pause, [pause]));

  const isPlaying = status === 'starting' || status === 'speaking';
  useEffect(() => {
    if (isPlaying) {
      playback.claim();
      return playback.release;
    }
  }, [isPlaying, playback]);

  useEffect(() => {
    if (status !== 'starting') {
      return;
    }
    let isCurrent = true;
    void speech.listVoiceLanguages().then((languages) => {
      if (isCurrent) {
        setVoiceLanguages(languages);
        setStatus(languages.length > 0 ? 'speaking' : 'stopped');
        setPosition((current) => current ?? (languages.length > 0 ? { index: 0 } : null));
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [status, speech]);

  // Another device's edit can shorten the text while it is open.
  const lastIndex = sentences.length - 1;
  const sentenceIndex = position && Math.min(position.index, lastIndex);
  const text = sentences[sentenceIndex ?? 0]?.text;

  useEffect(() => {
    if (status !== 'speaking' || position === null || text === undefined) {
      return;
    }
    let isCurrent = true;
    speech.speak({
      text,
      language,
      rate,
      onWord: (offset) => isCurrent && setWord({ position, offset }),
      onError: () => isCurrent && setStatus('failed'),
      onDone() {
        if (isCurrent && position.index < lastIndex) {
          setPosition({ index: position.index + 1 });
        } else if (isCurrent) {
          setPosition(null);
          setStatus('stopped');
        }
      },
    });
    return () => {
      isCurrent = false;
      speech.stop();
    };
  }, [status, position, text, lastIndex, language, rate, speech]);

  return {
    isPlaying,
    problem: getProblem(voiceLanguages, language) ?? (status === 'failed' ? 'failed' : null),
    sentenceIndex,
    wordOffset: status === 'speaking' && word?.position === position ? word.offset : null,
    play() {
      setWord(null);
      setStatus('starting');
    },
    pause,
    selectSentence,
    dismissProblem() {
      setVoiceLanguages(null);
      setStatus((current) => (current === 'failed' ? 'stopped' : current));
    },
  };
}

function getProblem(voiceLanguages: string[] | null, language: Language): SpeechProblem | null {
  if (voiceLanguages === null || voiceLanguages.some((tag) => tag.startsWith(language))) {
    return null;
  }
  return voiceLanguages.length === 0 ? 'noEngine' : 'noVoice';
}
