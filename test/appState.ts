import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

const listeners = new Set<(status: AppStateStatus) => void>();

/** Puts React Native's AppState mock in the foreground and records its subscribers. */
export function resetAppState() {
  listeners.clear();
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockImplementation((eventType, listener) => {
    if (eventType === 'change') listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
}

export async function emitAppState(status: AppStateStatus) {
  await act(async () => {
    AppState.currentState = status;
    [...listeners].forEach((listener) => listener(status));
  });
}
