import { AppState } from 'react-native';
import { UsageLog } from './usage-log';
import type { UserDatabase } from '@/core/platform/storage/user-database';
import type { Network } from '@/core/platform/network/network-state';
import type { Playback } from '@/core/radio/playback';
import { wantsSound } from '@/core/radio/playback-state';
import type { Settings } from '@/core/settings/settings';
import type { Traffic } from '@/core/platform/network/traffic';
import { MobileDataNotice } from './mobile-data-notice';
import { SessionMeter } from './session-meter';
import { UsageCounter } from './usage-counter';

interface UsageParts {
  database: UserDatabase;
  network: Network;
  playback: Playback;
  settings: Settings;
  traffic: Traffic;
}

export interface Usage {
  counter: UsageCounter;
  meter: SessionMeter;
  notice: MobileDataNotice;
  dispose(): void;
}

/** Joins the counts, the live meter and the mobile-data notice to the traffic and the network. */
export function createUsage({ database, network, playback, settings, traffic }: UsageParts): Usage {
  const counter = new UsageCounter(new UsageLog(database), () => Date.now());
  const meter = new SessionMeter();
  const notice = new MobileDataNotice();

  const reviewNotice = (): void => {
    const { kind, online } = network.store.getState();
    notice.review({
      applies: kind === 'cellular' && settings.store.getState().mobileDataWarning,
      isListening: online && wantsSound(playback.store.getState().phase),
      isInView: AppState.currentState !== 'background',
    });
  };

  traffic.subscribe((kind, bytes) => {
    counter.count(network.store.getState().kind, kind, bytes);
    meter.count(bytes);
  });
  playback.store.subscribe((state, before) => {
    meter.follow(state);
    reviewNotice();
    // No later bytes may come to prompt a save.
    if (wantsSound(before.phase) && !wantsSound(state.phase)) void counter.save();
  });
  network.store.subscribe(reviewNotice);
  settings.store.subscribe(reviewNotice);
  const appState = AppState.addEventListener('change', reviewNotice);

  return { counter, meter, notice, dispose: () => appState.remove() };
}
