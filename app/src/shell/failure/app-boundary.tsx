import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { logFailure } from '@/core/platform/event-log';
import { useServices } from '@/core/use-services';
import { commonText } from '@/locales/common';
import { playerText } from '@/locales/player';
import { useText } from '@/locales/use-text';
import { PillButton } from '@/views/controls/pill-button';
import { AppearanceProvider } from '../appearance-provider';
import { FailurePage } from './failure-page';

interface State {
  hasFailed: boolean;
}

/**
 * Catches what throws outside any one screen, such as a sheet or the tab bar. React would otherwise
 * unmount the shell, and with it the services and the sound.
 */
export class AppBoundary extends Component<PropsWithChildren, State> {
  override state: State = { hasFailed: false };

  static getDerivedStateFromError(): State {
    return { hasFailed: true };
  }

  override componentDidCatch(error: unknown): void {
    logFailure('Showing the app', error);
  }

  override render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <AppearanceProvider>
        <FailedApp onRetry={() => this.setState({ hasFailed: false })} />
      </AppearanceProvider>
    );
  }
}

function FailedApp({ onRetry }: { onRetry(): void }): ReactNode {
  const { playback } = useServices();
  const hasStation = useStore(playback.store, ({ station }) => Boolean(station));
  const { retry } = useText(commonText);
  const { stop } = useText(playerText);
  // If it is the station that the mini player can't show, only stopping leads back.
  const stopAndRetry = (): void => {
    playback.stop();
    onRetry();
  };
  return (
    <FailurePage>
      <PillButton label={retry} onPress={onRetry} />
      {hasStation && <PillButton mode="tonal" label={stop} onPress={stopAndRetry} />}
    </FailurePage>
  );
}
