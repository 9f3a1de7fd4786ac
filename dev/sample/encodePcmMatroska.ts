import { concatBytes, createElement, encodeFloat32, encodeUint32 } from './ebml';

const AUDIO_TRACK_TYPE = 2;
const CLUSTER_DURATION_MS = 100;
// Track 1, no time offset, keyframe.
const BLOCK_HEADER = Uint8Array.of(0x81, 0, 0, 0x80);

/** Wraps mono 16-bit samples in the container of WebM, which browsers play without an encoder. */
export function encodePcmMatroska(samples: Int16Array, sampleRate: number): Uint8Array {
  const clusterLength = (sampleRate * CLUSTER_DURATION_MS) / 1000;
  const clusters = Array.from({ length: Math.ceil(samples.length / clusterLength) }, (_, index) => {
    const { buffer } = samples.slice(index * clusterLength, (index + 1) * clusterLength);
    return createElement(
      'cluster',
      createElement('timestamp', encodeUint32(index * CLUSTER_DURATION_MS)),
      createElement('simpleBlock', BLOCK_HEADER, new Uint8Array(buffer)),
    );
  });
  const track = createElement(
    'trackEntry',
    createElement('trackNumber', encodeUint32(1)),
    createElement('trackType', encodeUint32(AUDIO_TRACK_TYPE)),
    createElement('codecId', new TextEncoder().encode('A_PCM/INT/LIT')),
    createElement(
      'audio',
      createElement('samplingFrequency', encodeFloat32(sampleRate)),
      createElement('bitDepth', encodeUint32(16)),
    ),
  );
  const durationMs = (samples.length / sampleRate) * 1000;
  return concatBytes([
    createElement('header', createElement('docType', new TextEncoder().encode('matroska'))),
    createElement(
      'segment',
      createElement('info', createElement('duration', encodeFloat32(durationMs))),
      createElement('tracks', track),
      ...clusters,
    ),
  ]);
}
