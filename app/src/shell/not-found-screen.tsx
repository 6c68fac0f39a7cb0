import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { commonText } from '@/locales/common';
import { useText } from '@/locales/use-text';
import { EmptyState } from '@/views/controls/empty-state';
import { Screen } from '@/views/frame/screen';

export function NotFoundScreen(): ReactNode {
  const text = useText(commonText);
  return (
    <Screen kind="page" title={text.appName}>
      <EmptyState
        text={text.pageMissing}
        action={{ label: text.home, run: () => router.replace('/') }}
      />
    </Screen>
  );
}
