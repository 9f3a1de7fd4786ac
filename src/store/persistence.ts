import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Reducer } from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';
import type { PersistPartial } from 'redux-persist/es/persistReducer';

import { reportError } from '../lib/sentry';

export function createPersistedReducer<State>(
  key: string,
  reducer: Reducer<State>,
): Reducer<State & PersistPartial> {
  return persistReducer(
    // By default, a read slower than 5 s rehydrates with defaults and then overwrites the state.
    { key, storage: AsyncStorage, timeout: 0, writeFailHandler: reportError },
    reducer,
  );
}
