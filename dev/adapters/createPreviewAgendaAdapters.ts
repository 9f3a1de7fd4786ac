import type { AgendaAdapters, ScheduledReminder } from '../../src/adapters/AgendaAdapters';

const POLL_INTERVAL_MS = 1000;

/** Shows each reminder as a banner over the page, for as long as the preview is open. */
export function createPreviewAgendaAdapters(): AgendaAdapters {
  const scheduled = new Map<string, ScheduledReminder>();
  let tapListener: ((notificationId: string) => void) | null = null;

  setInterval(() => {
    for (const reminder of scheduled.values()) {
      if (reminder.at <= Date.now()) {
        scheduled.delete(reminder.notificationId);
        showBanner(reminder, () => tapListener?.(reminder.notificationId));
      }
    }
  }, POLL_INTERVAL_MS);

  // Set `localStorage.reminderPermission = 'denied'` to see the screens without the permission.
  const getPermission = async () =>
    localStorage.getItem('reminderPermission') === 'denied' ? 'denied' : 'granted';

  return {
    reminders: {
      async schedule(id, at, title, body) {
        if (at <= Date.now()) return null;
        scheduled.set(id, { notificationId: id, at, title, body });
        return id;
      },
      cancel: async (notificationId) => void scheduled.delete(notificationId),
      listScheduled: async () => [...scheduled.values()],
      getPermission,
      requestPermission: getPermission,
      subscribeToTaps(listener) {
        tapListener = listener;
        return () => {
          tapListener = null;
        };
      },
      openExactAlarmSettings: null,
    },
  };
}

function showBanner({ title, body }: ScheduledReminder, onTap: () => void): void {
  const banner = document.createElement('button');
  banner.dataset.testid = 'preview-notification';
  banner.textContent = `${title}\n${body}`;
  banner.style.cssText = `position: fixed; inset: 8px 8px auto; padding: 14px 18px; border: 0;
    border-radius: 20px; background: #2b3345; color: white; font: 16px/1.4 system-ui;
    text-align: left; white-space: pre-line`;
  banner.onclick = () => {
    banner.remove();
    onTap();
  };
  document.body.append(banner);
}
