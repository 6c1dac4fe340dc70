import { useStore } from 'zustand';

import type { NoticeState } from '@/stores/notice-store';

import { useRuntime } from './runtime';

export function useNotice(): NoticeState {
  return useStore(useRuntime().noticeStore);
}
