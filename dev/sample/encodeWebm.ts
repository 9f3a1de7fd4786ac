import { concatBytes, createElement, encodeFloat32, encodeUint32 } from './ebml';

const VIDEO_TRACK_TYPE = 1;
const KEYFRAME_FLAG = 0x80;

type Animation = {
  canvas: OffscreenCanvas;
  frameCount: number;
  frameDurationMs: number;
  drawFrame: (frameIndex: number) => void;
};

/** Encodes an animation as silent VP8. Unlike MediaRecorder, this does not run in real time. */
export async function encodeWebm({
  canvas,
  frameCount,
  frameDurationMs,
  drawFrame,
}: Animation): Promise<Uint8Array> {
  const clusters: Uint8Array[] = [];
  const encoder = new VideoEncoder({
    output: (chunk) => clusters.push(createCluster(chunk)),
    error: console.error,
  });
  const { width, height } = canvas;
  encoder.configure({ codec: 'vp8', width, height, bitrate: 400_000, latencyMode: 'realtime' });
  for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
    drawFrame(frameIndex);
    const frame = new VideoFrame(canvas, { timestamp: frameIndex * frameDurationMs * 1000 });
    encoder.encode(frame);
    frame.close();
  }
  await encoder.flush();
  encoder.close();

  const track = createElement(
    'trackEntry',
    createElement('trackNumber', encodeUint32(1)),
    createElement('trackType', encodeUint32(VIDEO_TRACK_TYPE)),
    createElement('codecId', new TextEncoder().encode('V_VP8')),
    createElement(
      'video',
      createElement('pixelWidth', encodeUint32(width)),
      createElement('pixelHeight', encodeUint32(height)),
    ),
  );
  return concatBytes([
    createElement('header', createElement('docType', new TextEncoder().encode('webm'))),
    createElement(
      'segment',
      createElement('info', createElement('duration', encodeFloat32(frameCount * frameDurationMs))),
      createElement('tracks', track),
      ...clusters,
    ),
  ]);
}

function createCluster(chunk: EncodedVideoChunk): Uint8Array {
  const data = new Uint8Array(chunk.byteLength);
  chunk.copyTo(data);
  // Track 1, no time offset.
  const blockHeader = Uint8Array.of(0x81, 0, 0, chunk.type === 'key' ? KEYFRAME_FLAG : 0);
  return createElement(
    'cluster',
    createElement('timestamp', encodeUint32(chunk.timestamp / 1000)),
    createElement('simpleBlock', blockHeader, data),
  );
}
