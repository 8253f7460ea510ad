import type { Credentials } from '@katori/core/schemas/account.schemas';
import type { SyncRow } from '@katori/core/schemas/sync.schemas';
import {
  defineRowTable,
  defineTotalsTable,
  type TableDefinition,
} from '../../../app/src/storage/tableDefinitions';
import { type AppStore, createAppStore } from '../../../app/src/store/appStore';
import { runTransaction } from '../../../app/src/store/databaseThunks';
import { setIsOnline } from '../../../app/src/store/environmentSlice';
import {
  selectIndex,
  selectSessionStatus,
  selectSyncStatus,
} from '../../../app/src/store/selectors';
import { restoreSession, startSession } from '../../../app/src/store/sessionThunks';
import { syncDiary } from '../../../app/src/store/syncThunks';
import { readDiaryEntries } from '../../../app/src/store/transferThunks';
import type { Api } from '../../../app/src/types/api.types';
import type { WaterAction } from '../../../app/src/types/device.types';
import { MemoryStorage } from './MemoryStorage';

/** The app's real store on in-memory storage. It starts offline, so it syncs only on request. */
export class TestDevice {
  storage = new MemoryStorage();
  store: AppStore;
  token: string | undefined;
  /** Cleared by saving a token, as on a phone whose keystore lost its key. */
  isTokenUnreadable = false;
  clockOffsetMs = 0;
  waterActions: WaterAction[] = [];
  readonly errorMessages: string[] = [];
  /** The calls to the device's reminders and photo files. */
  readonly deviceCalls: string[] = [];

  constructor(readonly api: Api) {
    this.store = this.createStore();
  }

  get dispatch() {
    return this.store.dispatch;
  }

  get state() {
    return this.store.getState();
  }

  get sessionStatus() {
    return selectSessionStatus(this.state);
  }

  get syncStatus() {
    return selectSyncStatus(this.state);
  }

  async signIn({ email, password }: Credentials) {
    await this.dispatch(startSession(await this.api.signIn({ email, password })));
  }

  syncDiary() {
    return this.dispatch(syncDiary());
  }

  /** Simulates a kill: the previous store's unfinished writes never reach the new storage. */
  killApp() {
    this.dispatch(setIsOnline(false));
    this.storage = new MemoryStorage(this.storage.values);
    this.store = this.createStore();
  }

  async restartApp() {
    this.killApp();
    await this.dispatch(restoreSession());
  }

  async readMeals() {
    return (await this.dispatch(readDiaryEntries())).meals;
  }

  readTotals(month: string) {
    return this.readTable(defineTotalsTable(month));
  }

  /** Returns every stored row, deletion markers included. */
  async readRows(): Promise<SyncRow[]> {
    const definitions = selectIndex(this.state).map(entry => defineRowTable(entry.partition));
    return (await Promise.all(definitions.map(definition => this.readTable(definition)))).flat();
  }

  private readTable<Item>(definition: TableDefinition<Item>) {
    return this.dispatch(runTransaction(transaction => transaction.getRecords(definition)));
  }

  private createStore() {
    const recordCall = async (call: string) => void this.deviceCalls.push(call);
    const store = createAppStore({
      api: this.api,
      storage: this.storage,
      device: {
        tokenStore: {
          loadToken: async () => {
            if (this.isTokenUnreadable) {
              throw new Error('Simulated decryption failure.');
            }
            return this.token;
          },
          saveToken: async token => {
            this.token = token;
            this.isTokenUnreadable = false;
          },
          deleteToken: async () => void (this.token = undefined),
        },
        reminders: {
          clearReminders: () => recordCall('clearReminders'),
          getWaterActions: async () => this.waterActions,
          deleteWaterAction: actionId => recordCall(`deleteWaterAction ${actionId}`),
        },
        photoFiles: {
          clearCache: () => recordCall('clearCache'),
          deleteQueuedPhoto: photoId => recordCall(`deleteQueuedPhoto ${photoId}`),
        },
      },
      getNow: () => new Date(Date.now() + this.clockOffsetMs),
      showError: message => this.errorMessages.push(message),
    });
    store.dispatch(setIsOnline(false));
    return store;
  }
}
