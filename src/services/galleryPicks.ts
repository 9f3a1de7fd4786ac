import type { PickedMedia } from '../adapters/CameraAdapters';
import { MAX_PICKED_PHOTO_COUNT } from '../config/capture';
import { defineDeviceValue } from '../db/repositories/deviceValues';
import type { CaptureDestination } from '../types/capture';
import type { ServiceContext } from './ServiceContext';

const pendingDestination = defineDeviceValue<CaptureDestination>('pendingPickDestination');

/** Opens the gallery. The destination is stored first, because Android may kill the app behind it. */
export async function pickFromGallery(
  { database, adapters }: ServiceContext,
  kind: PickedMedia['kind'],
  destination: CaptureDestination,
): Promise<PickedMedia[]> {
  await database.write((session) => pendingDestination.set(session, destination));
  try {
    return await adapters.mediaPicker.pick(kind, kind === 'photo' ? MAX_PICKED_PHOTO_COUNT : 1);
  } finally {
    await database.write((session) => pendingDestination.set(session, null));
  }
}

/** Returns, once, the pick that was open when the app was killed. */
export async function takeInterruptedPick({
  database,
  adapters,
}: ServiceContext): Promise<{ media: PickedMedia[]; destination: CaptureDestination } | null> {
  const destination = await database.read(pendingDestination.get);
  if (destination === null) {
    return null;
  }
  await database.write((session) => pendingDestination.set(session, null));
  return { media: await adapters.mediaPicker.takePendingResults(), destination };
}
