import { AppState } from 'react-native';
import type { Network } from '@/core/platform/network/network-state';
import type { Traffic } from '@/core/platform/network/traffic';
import type { Playback } from '@/core/radio/playback';
import { wantsSound } from '@/core/radio/playback-state';
import type { Settings } from '@/core/settings/settings';
import type { MobileDataNotice } from './mobile-data-notice';
import type { SessionMeter } from './session-meter';
import type { UsageCounter } from './usage-counter';

interface Parts {
  mobileDataNotice: MobileDataNotice;
  network: Network;
  playback: Playback;
  sessionMeter: SessionMeter;
  settings: Settings;
  traffic: Traffic;
  usageCounter: UsageCounter;
}

/** Keeps the counts, the meter and the mobile-data notice current. Returns what stops that. */
export function followUsage(parts: Parts): () => void {
  const { mobileDataNotice, network, playback, sessionMeter, settings, traffic, usageCounter } =
    parts;
  const reviewNotice = (): void => {
    const { kind, online } = network.store.getState();
    mobileDataNotice.review({
      applies: kind === 'cellular' && settings.store.getState().mobileDataWarning,
      isListening: online && wantsSound(playback.store.getState().phase),
      isInView: AppState.currentState !== 'background',
    });
  };

  traffic.subscribe((kind, bytes) => {
    usageCounter.count(network.store.getState().kind, kind, bytes);
    sessionMeter.count(bytes);
  });
  playback.store.subscribe((state, before) => {
    sessionMeter.follow(state);
    reviewNotice();
    // No later bytes may come to prompt a save.
    if (wantsSound(before.phase) && !wantsSound(state.phase)) void usageCounter.save();
  });
  network.store.subscribe(reviewNotice);
  settings.store.subscribe(reviewNotice);
  const appState = AppState.addEventListener('change', reviewNotice);
  return () => appState.remove();
}
