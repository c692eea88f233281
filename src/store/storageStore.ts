import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/storage/keyValueStorage';
import { RecordStorage, type StorageIssue } from '@/storage/RecordStorage';

interface StorageState {
  records: RecordStorage;
  /** Active issues that the user has not dismissed. */
  issues: readonly StorageIssue[];
  dismissIssue: (issue: StorageIssue) => void;
}

export type StorageStore = StoreApi<StorageState>;

export function createStorageStore(userStorage: KeyValueStorage): StorageStore {
  return createStore<StorageState>((set, get) => {
    function setIssue(issue: StorageIssue, isActive: boolean): void {
      const { issues } = get();
      if (issues.includes(issue) !== isActive) {
        set({ issues: isActive ? [...issues, issue] : issues.filter(other => other !== issue) });
      }
    }

    return {
      records: new RecordStorage(userStorage, setIssue),
      issues: [],
      dismissIssue: issue => setIssue(issue, false),
    };
  });
}
