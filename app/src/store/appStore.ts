import { configureStore, type Store } from '@reduxjs/toolkit';
import { Mutex } from 'async-mutex';
import { persistStore } from 'redux-persist';
import { setCurrentTime } from './environmentSlice';
import { createRootReducer } from './rootReducer';
import type { AppDispatch, RootState, StoreDependencies, ThunkContext } from './store.types';
import { createSyncScheduler } from './syncScheduler';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createAppStore(dependencies: StoreDependencies): AppStore {
  const context: ThunkContext = { ...dependencies, session: undefined, sessionMutex: new Mutex() };
  const store = configureStore({
    reducer: createRootReducer(dependencies.storage),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        // Both development checks traverse every loaded meal on each action.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(createSyncScheduler()),
  });
  store.dispatch(setCurrentTime(dependencies.getNow().getTime()));
  persistStore(store);
  return store;
}
