import { FakeReminders } from './FakeReminders';

export function createFakeAgendaAdapters() {
  return { reminders: new FakeReminders() };
}
