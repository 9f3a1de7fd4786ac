export const MAX_LEVEL = 100;
export const MAX_LEVEL_COUNT = 128;

// A quiet classroom measures about -60 dBFS.
const SILENCE_DECIBELS = -60;

/** The levels of a whole recording in bounded memory: the sum of the samples in each bucket. */
export type LevelHistory = { sums: number[]; samplesPerBucket: number; sampleCount: number };

export const EMPTY_LEVEL_HISTORY: LevelHistory = { sums: [], samplesPerBucket: 1, sampleCount: 0 };

/** Maps dBFS to a level from 0 to `MAX_LEVEL`. */
export function convertDecibelsToLevel(decibels: number | null): number {
  const fraction = decibels === null ? 0 : 1 - decibels / SILENCE_DECIBELS;
  return Math.round(Math.min(Math.max(fraction, 0), 1) * MAX_LEVEL);
}

export function appendLevel(history: LevelHistory, level: number): LevelHistory {
  const isFull = history.sampleCount === MAX_LEVEL_COUNT * history.samplesPerBucket;
  const { sums, samplesPerBucket, sampleCount } = isFull ? mergeBucketPairs(history) : history;
  const index = Math.floor(sampleCount / samplesPerBucket);
  return {
    sums: [...sums.slice(0, index), (sums[index] ?? 0) + level],
    samplesPerBucket,
    sampleCount: sampleCount + 1,
  };
}

/** Returns the mean level of each bucket. */
export function listLevels({ sums, samplesPerBucket, sampleCount }: LevelHistory): number[] {
  return sums.map((sum, index) =>
    Math.round(sum / Math.min(samplesPerBucket, sampleCount - index * samplesPerBucket)),
  );
}

/**
 * Returns `barCount` levels, scaled so that the loudest is `MAX_LEVEL`. A teacher at the front of
 * the room would otherwise draw an almost flat line.
 */
export function resampleLevels(levels: number[], barCount: number): number[] {
  const means = Array.from({ length: barCount }, (_, index) => {
    const start = Math.floor((index * levels.length) / barCount);
    const end = Math.max(start + 1, Math.floor(((index + 1) * levels.length) / barCount));
    return sumValues(levels.slice(start, end)) / (end - start);
  });
  const peak = Math.max(1, ...means);
  return means.map((mean) => Math.round((mean / peak) * MAX_LEVEL));
}

function mergeBucketPairs({ sums, samplesPerBucket, sampleCount }: LevelHistory): LevelHistory {
  return {
    sums: Array.from({ length: sums.length / 2 }, (_, index) =>
      sumValues(sums.slice(index * 2, index * 2 + 2)),
    ),
    samplesPerBucket: samplesPerBucket * 2,
    sampleCount,
  };
}

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}
