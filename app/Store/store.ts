import { combineSlices, configureStore, createAction, type Reducer } from '@reduxjs/toolkit';
import type { KeyValueStorage } from '@Services/KeyValueStorage';
import { useSelector } from 'react-redux';
import { type Persistor, persistReducer, persistStore, type Storage } from 'redux-persist';

import { deviceSlice } from './deviceSlice';
import { flagsSlice } from './flagsSlice';
import { focusSlice } from './focusSlice';

export const resetStore = createAction('store/reset');

const sliceReducer = combineSlices(focusSlice, flagsSlice, deviceSlice);
type RootState = ReturnType<typeof sliceReducer>;

const rootReducer: Reducer<RootState> = (state, action) =>
  sliceReducer(resetStore.match(action) ? undefined : state, action);

function createPersistStorage(storage: KeyValueStorage): Storage {
  return {
    getItem: async (key: string) => storage.getString(key) ?? null,
    setItem: async (key: string, value: string) => storage.set(key, value),
    removeItem: async (key: string) => storage.remove(key),
  };
}

/** Resolves once the persisted slices have been restored. */
export async function openStore(keyValueStorage: KeyValueStorage) {
  const persistConfig = {
    key: 'session',
    version: 1,
    storage: createPersistStorage(keyValueStorage),
    whitelist: [focusSlice.name, flagsSlice.name],
    timeout: 0,
  };
  // Inside the `configureStore` call, the state type would be inferred as `any`.
  const reducer = persistReducer(persistConfig, rootReducer);
  const store = configureStore({
    reducer,
    // The actions of redux-persist carry functions.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ serializableCheck: false, immutableCheck: false }),
  });
  const persistor = await new Promise<Persistor>((resolve) => {
    const restoringPersistor: Persistor = persistStore(store, null, () =>
      resolve(restoringPersistor),
    );
  });
  return { store, persistor };
}

export type PersistedStore = Awaited<ReturnType<typeof openStore>>;

export const useAppSelector = useSelector.withTypes<RootState>();
