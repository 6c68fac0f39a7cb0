import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useServices } from '@/core/use-services';
import { commonText } from '@/locales/common';
import { useText } from '@/locales/use-text';
import { NoticeStrip } from '@/views/controls/notice-strip';

/** Only on the screen in front, since the tabs behind it stay mounted. */
export function OfflineStrip(): ReactNode {
  const isOnline = useStore(useServices().network.store, (state) => state.online);
  const { offline } = useText(commonText);
  return useIsFocused() && !isOnline ? <NoticeStrip text={offline} /> : null;
}
