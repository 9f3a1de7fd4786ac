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
  video: [0xe0],
  pixelWidth: [0xb0],
  pixelHeight: [0xba],
  cluster: [0x1f, 0x43, 0xb6, 0x75],
  timestamp: [0xe7],
  simpleBlock: [0xa3],
};

export function createElement(
  name: keyof typeof ELEMENT_IDS,
  ...children: Uint8Array[]
): Uint8Array {
  const payload = concatBytes(children);
  // The marker bit declares a four-byte size.
  const size = encodeUint32(0x1000_0000 | payload.length);
  return concatBytes([Uint8Array.from(ELEMENT_IDS[name]), size, payload]);
}

export function encodeUint32(value: number): Uint8Array {
  const view = new DataView(new ArrayBuffer(4));
  view.setUint32(0, value);
  return new Uint8Array(view.buffer);
}

export function encodeFloat32(value: number): Uint8Array {
  const view = new DataView(new ArrayBuffer(4));
  view.setFloat32(0, value);
  return new Uint8Array(view.buffer);
}

export function concatBytes(parts: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(parts.reduce((length, part) => length + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}
