import { saveBlock } from '../../src/services/blocks';
import { beginCapture, storeCapturedFile } from '../../src/services/captures';
import type { ServiceContext } from '../../src/services/ServiceContext';
import { STUDENT_ACTOR, type Actor, type BlockTarget } from '../../src/types/records';
import { MAX_LEVEL } from '../../src/utils/audioLevels';
import { createId } from '../../src/utils/ids';
import { encodePcmMatroska } from './encodePcmMatroska';

const SAMPLE_RATE = 8000;
const DURATION_SEC = 32;
const NOTES_PER_SECOND = 2;
const PENTATONIC_FREQUENCIES_HZ = [262, 294, 330, 392, 440];

/** Adds a synthesized tune with two bookmarks. */
export async function addSampleRecording(
  context: ServiceContext,
  target: BlockTarget,
  actor: Actor = STUDENT_ACTOR,
): Promise<void> {
  const gains = Array.from(
    { length: DURATION_SEC * NOTES_PER_SECOND },
    (_, index) => 0.15 + 0.85 * Math.abs(Math.sin(index * 1.9) * Math.cos(index * 0.23)),
  );
  const bytes = encodePcmMatroska(synthesizeNotes(gains), SAMPLE_RATE);
  const file = await beginCapture(context, 'audio/webm');
  await storeCapturedFile(context, file, { source: { bytes } });
  await saveBlock(context, {
    blockId: createId(),
    target,
    actor,
    baseContentVersion: null,
    content: {
      kind: 'audio',
      fileId: file.id,
      durationSec: DURATION_SEC,
      levels: gains.map((gain) => Math.round(gain * MAX_LEVEL)),
      bookmarksMs: [8000, 21_000],
      caption: null,
    },
  });
}

function synthesizeNotes(gains: number[]): Int16Array {
  const noteLength = SAMPLE_RATE / NOTES_PER_SECOND;
  const samples = new Int16Array(gains.length * noteLength);
  gains.forEach((gain, noteIndex) => {
    const frequency = PENTATONIC_FREQUENCIES_HZ[(noteIndex * 3) % PENTATONIC_FREQUENCIES_HZ.length];
    for (let index = 0; index < noteLength; index++) {
      const wave = Math.sin((2 * Math.PI * (frequency ?? 0) * index) / SAMPLE_RATE);
      samples[noteIndex * noteLength + index] = 12_000 * gain * (1 - index / noteLength) * wave;
    }
  });
  return samples;
}
