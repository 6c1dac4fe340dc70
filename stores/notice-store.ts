import { createStore, type StoreApi } from 'zustand/vanilla';

export type NoticeKind = 'actionFailed' | 'checkpointFailed' | 'savedAfterPause' | 'dataErased';

export interface NoticeState {
  /** An object, so that showing the same kind again is a state change. */
  notice: { kind: NoticeKind } | null;
  show: (kind: NoticeKind) => void;
  dismiss: () => void;
}

export function createNoticeStore(): StoreApi<NoticeState> {
  return createStore((set) => ({
    notice: null,
    show: (kind) => set({ notice: { kind } }),
    dismiss: () => set({ notice: null }),
  }));
}
