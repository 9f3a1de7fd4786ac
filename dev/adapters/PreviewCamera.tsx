import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';

import type { CameraProps } from '../../src/adapters/CameraAdapters';
import { NativeCamera } from '../../src/adapters/native/NativeCamera';

const CHUNK_INTERVAL_MS = 500;

/** expo-camera takes photos in a browser, but records no video there. */
export function PreviewCamera(props: CameraProps) {
  return props.mode === 'photo' ? <NativeCamera {...props} /> : <MediaRecorderCamera {...props} />;
}

function MediaRecorderCamera({ ref, facing, onReady, onError }: CameraProps) {
  const videoRef = useRef<HTMLVideoElement>(null);
  const recorderRef = useRef<MediaRecorder>(null);
  const handleError = useEffectEvent(onError);

  useEffect(() => {
    const request = navigator.mediaDevices.getUserMedia({
      audio: true,
      video: { facingMode: facing === 'front' ? 'user' : 'environment' },
    });
    request.then(
      (stream) => {
        if (videoRef.current) videoRef.current.srcObject = stream;
      },
      () => handleError(),
    );
    return () => {
      request.then(
        (stream) => stream.getTracks().forEach((track) => track.stop()),
        () => undefined,
      );
    };
  }, [facing]);

  useImperativeHandle(ref, () => ({
    takePhoto: () => Promise.reject(new Error('takePhoto requires mode "photo"')),
    record: ({ maxDurationSec, maxSizeBytes }) =>
      new Promise((resolve) => {
        const stream = videoRef.current?.srcObject as MediaStream;
        const recorder = new MediaRecorder(stream, { mimeType: 'video/webm' });
        const timer = setTimeout(() => recorder.stop(), maxDurationSec * 1000);
        const chunks: Blob[] = [];
        recorder.ondataavailable = ({ data }) => {
          chunks.push(data);
          if (new Blob(chunks).size >= maxSizeBytes) recorder.stop();
        };
        recorder.onstop = () => {
          clearTimeout(timer);
          resolve(URL.createObjectURL(new Blob(chunks, { type: 'video/webm' })));
        };
        recorder.start(CHUNK_INTERVAL_MS);
        recorderRef.current = recorder;
      }),
    stopRecording: () => recorderRef.current?.stop(),
  }));

  return (
    <video
      ref={videoRef}
      autoPlay
      muted
      playsInline
      onPlaying={onReady}
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' }}
    />
  );
}
