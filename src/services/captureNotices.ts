import { defineDeviceValue } from '../db/repositories/deviceValues';
import type { CaptureNotice, CaptureNoticeKind } from '../types/capture';
import type { BlockTarget } from '../types/records';
import { createId } from '../utils/ids';
import type { ServiceContext } from './ServiceContext';

// Stored, because the system can kill the app in the background before the student returns.
const unreadNotices = defineDeviceValue<CaptureNotice[]>('captureNotices');

export function addCaptureNotice(
  { database }: ServiceContext,
  kind: CaptureNoticeKind,
  target: BlockTarget,
): Promise<void> {
  return database.write(async (session) => {
    const notices = (await unreadNotices.get(session)) ?? [];
    await unreadNotices.set(session, [...notices, { id: createId(), kind, target }]);
  });
}

export async function findOldestCaptureNotice({
  database,
}: ServiceContext): Promise<CaptureNotice | null> {
  return (await database.read(unreadNotices.get))?.[0] ?? null;
}

export function dismissCaptureNotice({ database }: ServiceContext, id: string): Promise<void> {
  return database.write(async (session) => {
    const notices = (await unreadNotices.get(session)) ?? [];
    await unreadNotices.set(
      session,
      notices.filter((notice) => notice.id !== id),
    );
  });
}
