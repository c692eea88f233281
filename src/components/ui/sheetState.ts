import { createContext, useContext } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

interface SheetState {
  /** False until the sheet has opened, and while a finger drags or scrolls it. */
  isIdle: boolean;
  hasDragged: boolean;
  /** True once the sheet has had its full height, which is at once if it has no other. */
  hasExpanded: boolean;
  setIsIdle: (isIdle: boolean) => void;
}

/** A store, because each render of the sheet copies its gestures' worklets to the UI thread. */
export function createSheetStore(): StoreApi<SheetState> {
  return createStore(set => ({
    isIdle: false,
    hasDragged: false,
    hasExpanded: false,
    setIsIdle: isIdle => set(({ hasDragged }) => ({ isIdle, hasDragged: hasDragged || !isIdle })),
  }));
}

export const SheetStoreContext = createContext(createSheetStore());

export function useSheetState<Value>(selectValue: (state: SheetState) => Value): Value {
  return useStore(useContext(SheetStoreContext), selectValue);
}
