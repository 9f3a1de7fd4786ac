import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';

import type { AudioRecorder } from '../../src/adapters/AudioAdapters';
import type { FileStorage } from '../../src/adapters/FileStorage';

const MIME = 'audio/webm';
const DECODE_SAMPLE_RATE = 8000;

type Recording = {
  path: string;
  mediaRecorder: MediaRecorder;
  audioContext: AudioContext;
  analyser: AnalyserNode;
  /** The duration before the last resume. */
  previousDurationMs: number;
  resumedAt: number;
};

/** Records with the browser's MediaRecorder. As on a phone, the file is complete only on stop. */
export function createPreviewAudioRecorder(fileStorage: FileStorage): AudioRecorder {
  let recording: Recording | null = null;

  function getRecording(): Recording {
    if (!recording) throw new Error('No recorder is prepared: call prepare first');
    return recording;
  }

  return {
    mime: MIME,

    hasPermission: async () => (await getRecordingPermissionsAsync()).granted,

    requestPermission: async () => (await requestRecordingPermissionsAsync()).granted,

    async prepare() {
      const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
      const audioContext = new AudioContext();
      const analyser = new AnalyserNode(audioContext, { fftSize: 4096 });
      audioContext.createMediaStreamSource(stream).connect(analyser);
      const path = `Audio/recording-${crypto.randomUUID()}.webm`;
      const mediaRecorder = new MediaRecorder(stream, { mimeType: MIME });
      recording = {
        path,
        mediaRecorder,
        audioContext,
        analyser,
        previousDurationMs: 0,
        resumedAt: 0,
      };
      return path;
    },

    record() {
      const { mediaRecorder } = getRecording();
      if (mediaRecorder.state === 'paused') mediaRecorder.resume();
      else mediaRecorder.start();
      getRecording().resumedAt = performance.now();
    },

    pause() {
      getRecording().previousDurationMs = getDurationMs(getRecording());
      getRecording().mediaRecorder.pause();
    },

    getStatus: () => ({
      isRecording: getRecording().mediaRecorder.state === 'recording',
      durationMs: Math.round(getDurationMs(getRecording())),
      decibels: measureDecibels(getRecording().analyser),
    }),

    async stop() {
      if (!recording) return;
      const { path, mediaRecorder, audioContext } = recording;
      recording = null;
      const blob = await finishRecording(mediaRecorder);
      mediaRecorder.stream.getTracks().forEach((track) => track.stop());
      await audioContext.close();
      await fileStorage.writeBytes(path, new Uint8Array(await blob.arrayBuffer()));
    },

    async readDurationMs(path) {
      const sizeBytes = await fileStorage.getSizeBytes(path);
      if (!sizeBytes) return null;
      const { buffer } = await fileStorage.readBytes(path, 0, sizeBytes);
      return new OfflineAudioContext(1, 1, DECODE_SAMPLE_RATE).decodeAudioData(buffer).then(
        ({ duration }) => duration * 1000,
        () => null,
      );
    },
  };
}

function getDurationMs({ mediaRecorder, previousDurationMs, resumedAt }: Recording): number {
  const isRecording = mediaRecorder.state === 'recording';
  return previousDurationMs + (isRecording ? performance.now() - resumedAt : 0);
}

function measureDecibels(analyser: AnalyserNode): number {
  const samples = new Float32Array(analyser.fftSize);
  analyser.getFloatTimeDomainData(samples);
  return 10 * Math.log10(samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length);
}

function finishRecording(mediaRecorder: MediaRecorder): Promise<Blob> {
  if (mediaRecorder.state === 'inactive') return Promise.resolve(new Blob());
  return new Promise((resolve) => {
    mediaRecorder.ondataavailable = ({ data }) => resolve(data);
    mediaRecorder.stop();
  });
}
