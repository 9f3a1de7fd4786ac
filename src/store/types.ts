import type {
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';

import type { ServiceContext } from '../services/ServiceContext';
import type { RootState } from './rootReducer';

export type { RootState };
export type AppDispatch = ThunkDispatch<RootState, ServiceContext, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ServiceContext, UnknownAction>;
export type StartListening = TypedStartListening<RootState, AppDispatch, ServiceContext>;
