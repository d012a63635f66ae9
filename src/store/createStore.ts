import { configureStore } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';
import type { DeviceServices } from '../device/DeviceServices';
import type { BackupService } from '../repositories/backup/backupService';
import { PagedStorage } from '../repositories/storage/PagedStorage';
import type { ThunkDependencies } from './appThunk';
import {
  createPersistConfig,
  readFailureMiddleware,
  writeRetryMiddleware,
  writeState,
} from './persistence';
import { rootReducer } from './rootReducer';
import { deviceInitialized } from './slices/deviceSlice';
import { sessionCheckMiddleware } from './thunks/sessionThunks';

export type StoreServices = Pick<DeviceServices, 'storage' | 'keychain' | 'locale'>;

/** Starts reading the stored state; selectStorageStatus reports the outcome. */
export function createStore(services: StoreServices, backupService: BackupService) {
  const pagedStorage = new PagedStorage(services.storage);
  const dependencies: ThunkDependencies = {
    pagedStorage,
    keychain: services.keychain,
    backupService,
  };
  const persistConfig = createPersistConfig({
    readState: () => pagedStorage.readState(),
    writeState: (state): Promise<void> => store.dispatch(writeState(state)),
  });
  const store = configureStore({
    reducer: persistReducer(persistConfig, rootReducer),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Both checks would visit every entry of the state and of an action in debug builds.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(readFailureMiddleware, writeRetryMiddleware, sessionCheckMiddleware),
  });
  store.dispatch(
    deviceInitialized({
      now: Date.now(),
      locale: services.locale.getLocale(),
      defaultServerUrl: backupService.defaultServerUrl,
    }),
  );
  persistStore(store);
  return store;
}

export type AppStore = ReturnType<typeof createStore>;
