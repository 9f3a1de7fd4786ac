// Element ids from RFC 8794 (EBML) and RFC 9559 (Matroska).
const ELEMENT_IDS = {
  header: [0x1a, 0x45, 0xdf, 0xa3],
  docType: [0x42, 0x82],
  segment: [0x18, 0x53, 0x80, 0x67],
  info: [0x15, 0x49, 0xa9, 0x66],
  duration: [0x44, 0x89],
  tracks: [0x16, 0x54, 0xae, 0x6b],
  trackEntry: [0xae],
  trackNumber: [0xd7],
  trackType: [0x83],
  codecId: [0x86],
  audio: [0xe1],
  samplingFrequency: [0xb5],
  bitDepth: [0x62, 0x64],
  cluster: [0x1f, 0x43, 0xb6, 0x75],
  timestamp: [0xe7],
  simpleBlock: [0xa3],
};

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

function createElement(name: keyof typeof ELEMENT_IDS, ...children: Uint8Array[]): Uint8Array {
  const payload = concatBytes(children);
  // The marker bit declares a four-byte size.
  const size = encodeUint32(0x1000_0000 | payload.length);
  return concatBytes([Uint8Array.from(ELEMENT_IDS[name]), size, payload]);
}

function encodeUint32(value: number): Uint8Array {
  const view = new DataView(new ArrayBuffer(4));
  view.setUint32(0, value);
  return new Uint8Array(view.buffer);
}

function encodeFloat32(value: number): Uint8Array {
  const view = new DataView(new ArrayBuffer(4));
  view.setFloat32(0, value);
  return new Uint8Array(view.buffer);
}

function concatBytes(parts: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(parts.reduce((length, part) => length + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}
