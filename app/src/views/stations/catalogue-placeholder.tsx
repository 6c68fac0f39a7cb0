import offlineIcon from '@iconify-icons/ic/round-cloud-off';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useServices } from '@/core/use-services';
import { commonText } from '@/locales/common';
import { useText } from '@/locales/use-text';
import { EmptyState, LoadingState } from '@/views/controls/empty-state';

/** Stands where the stations would be, while they load or when there is no cache to fall back on. */
export function CataloguePlaceholder(): ReactNode {
  const { catalogue } = useServices();
  const text = useText(commonText);
  const status = useStore(catalogue.store, (state) => state.status);
  if (status !== 'failed') return <LoadingState />;
  const action = { label: text.retry, run: () => void catalogue.refresh() };
  return <EmptyState glyph={offlineIcon} text={text.stationsFailed} action={action} />;
}
