import { useEffect } from 'react';

/** Skia's canvas applies a React commit asynchronously, and shows it in the following frame. */
export function runAfterNextFrame(callback: () => void): void {
  requestAnimationFrame(() => requestAnimationFrame(callback));
}

/** Frees a Skia object once it is replaced or unmounted, and no longer on screen. */
export function useDisposal(resource: { dispose(): void } | null | undefined): void {
  useEffect(() => () => runAfterNextFrame(() => resource?.dispose()), [resource]);
}
