import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useServices } from '@/core/use-services';
import { usageText } from '@/locales/usage';
import { useText } from '@/locales/use-text';
import { NoticeStrip } from '@/views/controls/notice-strip';

/** Every screen has one, so the notice follows the listener until it is closed. */
export function MobileDataStrip(): ReactNode {
  const notice = useServices().mobileDataNotice;
  const isShown = useStore(notice.store, (state) => state.isShown);
  const { mobileDataNotice } = useText(usageText);
  if (!useIsFocused() || !isShown) return null;
  return <NoticeStrip text={mobileDataNotice} onDismiss={() => notice.dismiss()} />;
}
