import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { wantsSound } from '@/core/radio/playback-state';
import { useServices, type Services } from '@/core/use-services';
import { useText } from '@/locales/use-text';
import { videosText, type VideosText } from '@/locales/videos';
import { VideoSession } from '@/core/videos/video-session';

/** A screen's video session, and the terms on which it shares the speaker with the radio. */
export class VideoPlayer {
  readonly session = new VideoSession({
    takeSound: () => this.takeSound(),
    onSkipped: ({ title }) => this.services.toasts.show({ text: this.text.skipped(title) }),
  });
  /** Whether the radio was on, and a video stopped it. */
  private stoppedRadio = false;
  private readonly silence = (): void => this.session.pause();

  constructor(
    private readonly services: Pick<Services, 'playback' | 'soundFocus' | 'toasts'>,
    private readonly text: VideosText,
  ) {}

  takeSound(): void {
    this.stoppedRadio ||= wantsSound(this.services.playback.store.getState().phase);
    this.services.soundFocus.claim(this.silence);
  }

  /** Offers to resume the radio, if a video stopped it, for as long as it stays that way. */
  close(): void {
    const { playback, soundFocus, toasts } = this.services;
    this.session.close();
    soundFocus.release(this.silence);
    const { phase, station } = playback.store.getState();
    if (this.stoppedRadio && station && !wantsSound(phase)) {
      const action = { label: this.text.resumeRadio, run: () => playback.resume() };
      const offer = { text: this.text.radioPaused(station.name), action };
      toasts.show(offer);
      const stopWatching = playback.store.subscribe((now) => {
        if (now.phase === phase) return;
        stopWatching();
        if (toasts.store.getState().toast === offer) toasts.dismiss();
      });
    }
    this.stoppedRadio = false;
  }
}

/** The player closes with its screen, and pauses when the app leaves the foreground. */
export function useVideoPlayer(): VideoPlayer {
  const services = useServices();
  const text = useText(videosText);
  const [player] = useState(() => new VideoPlayer(services, text));

  useFocusEffect(useCallback(() => () => player.close(), [player]));
  useEffect(() => {
    const appState = AppState.addEventListener('change', (state) => {
      if (state === 'background') player.session.pause();
    });
    return () => {
      appState.remove();
      player.session.dropPage();
    };
  }, [player]);
  return player;
}
