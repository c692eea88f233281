import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '@/services/services';
import { RecordStorage, type StorageIssue } from '@/storage/RecordStorage';

interface StorageState {
  records: RecordStorage;
  /** Active issues that the user has not dismissed. */
  issues: readonly StorageIssue[];
  dismissIssue: (issue: StorageIssue) => void;
}

export type StorageStore = StoreApi<StorageState>;

export function createStorageStore({ userStorage, logError }: Services): StorageStore {
  return createStore<StorageState>(set => {
    // RecordStorage reports from its constructor, before the store has a state to read.
    let issues: readonly StorageIssue[] = [];

    function setIssue(issue: StorageIssue, isActive: boolean): void {
      if (issues.includes(issue) !== isActive) {
        issues = isActive ? [...issues, issue] : issues.filter(other => other !== issue);
        set({ issues });
      }
    }

    const records = new RecordStorage(userStorage, { onIssueChange: setIssue, logError });
    return {
      records,
      issues,
      dismissIssue: issue => {
        if (issue === 'unreadable') {
          records.dismissUnreadableRecords();
        }
        setIssue(issue, false);
      },
    };
  });
}
