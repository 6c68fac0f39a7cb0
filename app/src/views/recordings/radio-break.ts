import { wantsSound } from '@/core/radio/playback-state';
import type { Services } from '@/core/use-services';
import { radioBreakText } from '@/locales/radio-break';

/** A pause of the radio for a video or a voice message, which ends with an offer to resume. */
export class RadioBreak {
  private wasRadioOn = false;
  private withdrawOffer?: () => void;

  constructor(private readonly services: Pick<Services, 'playback' | 'settings' | 'toasts'>) {}

  /** Call it just before taking the sound. */
  begin(): void {
    this.withdrawOffer?.();
    this.wasRadioOn ||= wantsSound(this.services.playback.store.getState().phase);
  }

  /** Undefined unless the radio was on before the break, and is still silent. */
  offer(): { text: string; action: { label: string; run(): void } } | undefined {
    const { playback, settings } = this.services;
    const { phase, station } = playback.store.getState();
    if (!this.wasRadioOn || !station || wantsSound(phase)) return undefined;
    const { paused, resume } = settings.text(radioBreakText);
    return { text: paused(station.name), action: { label: resume, run: () => playback.resume() } };
  }

  /** Shows the offer, and again after each further break, until the radio changes. */
  end(): void {
    const { playback, toasts } = this.services;
    const offer = this.offer();
    this.withdrawOffer?.();
    this.wasRadioOn = offer !== undefined;
    if (!offer) return;
    toasts.show(offer);
    const stopWatching = playback.store.subscribe((now, before) => {
      if (now.phase === before.phase) return;
      this.wasRadioOn = false;
      this.withdrawOffer?.();
    });
    this.withdrawOffer = () => {
      stopWatching();
      if (toasts.store.getState().toast === offer) toasts.dismiss();
    };
  }
}
