import { useCanGoBack, useRoute, type ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { logFailure } from '@/core/platform/event-log';
import { commonText } from '@/locales/common';
import { useText } from '@/locales/use-text';
import { PillButton } from '@/views/controls/pill-button';
import { goBack } from '@/views/frame/go-back';
import { FailurePage } from './failure-page';

/** Takes the place of one screen that threw. The other screens and the tabs stay as they are. */
export function FailedScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const text = useText(commonText);
  const { name } = useRoute();
  const canGoBack = useCanGoBack();
  useEffect(() => logFailure(`Showing the ${name} screen`, error), [name, error]);
  return (
    <FailurePage>
      {canGoBack && <PillButton label={text.back} onPress={goBack} />}
      <PillButton mode="tonal" label={text.retry} onPress={retry} />
    </FailurePage>
  );
}
