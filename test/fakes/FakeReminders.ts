import type {
  ReminderPermission,
  Reminders,
  ScheduledReminder,
} from '../../src/adapters/AgendaAdapters';

export class FakeReminders implements Reminders {
  permission: ReminderPermission = 'granted';
  /** What the user answers when the permission is `undetermined`. */
  promptAnswer: ReminderPermission = 'granted';
  openExactAlarmSettings: Reminders['openExactAlarmSettings'] = null;
  readonly calls: { method: 'schedule' | 'cancel'; id: string }[] = [];
  readonly scheduled = new Map<string, ScheduledReminder>();
  private tapListener: ((notificationId: string) => void) | null = null;
  private launchTapId: string | null = null;

  async schedule(id: string, at: number, title: string, body: string) {
    this.calls.push({ method: 'schedule', id });
    if (at <= Date.now()) return null;
    this.scheduled.set(id, { notificationId: id, at, title, body });
    return id;
  }

  async cancel(id: string) {
    this.calls.push({ method: 'cancel', id });
    this.scheduled.delete(id);
  }

  async listScheduled() {
    return [...this.scheduled.values()];
  }

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    if (this.permission === 'undetermined') this.permission = this.promptAnswer;
    return this.permission;
  }

  subscribeToTaps(listener: (notificationId: string) => void) {
    this.tapListener = listener;
    if (this.launchTapId) listener(this.launchTapId);
    this.launchTapId = null;
    return () => {
      this.tapListener = null;
    };
  }

  /** Removes and returns the reminders that the system would have shown by `time`. */
  deliverUntil(time: number) {
    const delivered = [...this.scheduled.values()].filter(({ at }) => at <= time);
    delivered.forEach(({ notificationId }) => this.scheduled.delete(notificationId));
    return delivered;
  }

  /** While the app is not running, the tap is kept for its launch. */
  tapNotification(notificationId: string) {
    if (this.tapListener) this.tapListener(notificationId);
    else this.launchTapId = notificationId;
  }
}
