export function createMp4Box(type: string, ...payloads: Uint8Array[]) {
  const box = Buffer.concat([Buffer.alloc(4), Buffer.from(type), ...payloads]);
  box.writeUInt32BE(box.length);
  return box;
}

export function createMovieBox(durationMs: number) {
  const header = Buffer.alloc(100);
  header.writeUInt32BE(1000, 12);
  header.writeUInt32BE(durationMs, 16);
  return createMp4Box('moov', createMp4Box('mvhd', header));
}

/** The boxes of an MP4 file while its recorder runs. */
export function createUnfinishedMp4() {
  return Buffer.concat([
    createMp4Box('ftyp', Buffer.from('M4A \0\0\0\0')),
    createMp4Box('mdat', Buffer.alloc(64, 1)),
  ]);
}

export function createFinishedMp4(durationMs: number) {
  return Buffer.concat([createUnfinishedMp4(), createMovieBox(durationMs)]);
}
