/** Lets one thing sound at a time: the radio, a video, a recording or the microphone. */
export class SoundFocus {
  private silenceHolder?: () => void;

  /**
   * Silences the present holder. `silence` is called when another claims the focus, and is the
   * holder's identity: claiming again with the same function does nothing.
   */
  claim(silence: () => void): void {
    const previous = this.silenceHolder;
    this.silenceHolder = silence;
    if (previous !== silence) previous?.();
  }

  release(silence: () => void): void {
    if (this.silenceHolder === silence) this.silenceHolder = undefined;
  }
}
