import type { Timestamp } from '../types/records';

/** `undetermined` means that the system can still show its prompt. */
export type ReminderPermission = 'granted' | 'denied' | 'undetermined';

export type ScheduledReminder = {
  notificationId: string;
  at: Timestamp;
  title: string;
  body: string;
};

/** Local notifications. A reminder's notification id is the id of its agenda item. */
export interface Reminders {
  /** Replaces the reminder with this `id`. A past time schedules nothing and returns null. */
  schedule(id: string, at: Timestamp, title: string, body: string): Promise<string | null>;
  cancel(notificationId: string): Promise<void>;
  listScheduled(): Promise<ScheduledReminder[]>;
  getPermission(): Promise<ReminderPermission>;
  requestPermission(): Promise<ReminderPermission>;
  /** Reports each tap once, including the one that launched the app. Returns the unsubscribe. */
  subscribeToTaps(listener: (notificationId: string) => void): () => void;
  /** Resolves on return from the system screen. Null where reminders are always exact. */
  openExactAlarmSettings: (() => Promise<void>) | null;
}

export type AgendaAdapters = { reminders: Reminders };
