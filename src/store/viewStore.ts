import { createStore, type StoreApi } from 'zustand/vanilla';

import { NO_FILTERS, type StockFilters } from '../domain/stock/filters';
import type { Photo } from '../services/photos';

export interface StatusMessage {
  readonly text: string;
  readonly tone: 'info' | 'error' | 'progress';
}

export interface MatchTarget {
  /** The text of the hex field, which may be incomplete. */
  readonly hexText: string;
  /** Set if the target is an owned thread, whose color then takes precedence. */
  readonly threadId: string | null;
}

/** Screen state that more than one screen reads or writes. It is never persisted. */
export interface ViewState {
  readonly statusMessage: StatusMessage | null;
  readonly stockQuery: string;
  readonly stockFilters: StockFilters;
  readonly matchTarget: MatchTarget;
  readonly photo: Photo | null;
}

export function createViewStore(): StoreApi<ViewState> {
  return createStore<ViewState>(() => ({
    statusMessage: null,
    stockQuery: '',
    stockFilters: NO_FILTERS,
    matchTarget: { hexText: '', threadId: null },
    photo: null,
  }));
}
