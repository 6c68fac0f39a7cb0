// One request of a native player, and the seconds of audio that it has brought.
import { FrameReader } from '@greek-radio/domain/stream/frame-reader';
import { Platform } from 'react-native';
import { downloads } from './fake-expo-fetch';
import { nativeRequest } from './native-http';

const IS_ANDROID = Platform.OS === 'android';

export class PlayerDownload {
  seconds = 0;
  /** 'complete', or 'broken' with `brokenAt`. */
  end = undefined;

  constructor({ uri, headers }) {
    /** The address that the audio came from, which a relay's bytes give away. */
    this.origin = uri;
    const lines = Object.entries({ 'User-Agent': 'Mozilla/5.0', ...headers });
    if (IS_ANDROID) this.request(uri, lines);
    // AVPlayer first asks for two bytes, and then connects again.
    else this.request(uri, [...lines, ['Range', 'bytes=0-1']], () => this.request(uri, lines));
  }

  request(uri, headers, afterHead) {
    const reader = new FrameReader();
    const onEnd = (error) => {
      this.cancel();
      Object.assign(this, { end: error ? 'broken' : 'complete', brokenAt: Date.now() });
    };
    const onHead = ({ headers: found }) => {
      const type = found.find(([name]) => /^content-type$/i.test(name))?.[1];
      const isHls = /apple\.mpegurl/.test(type) && (!IS_ANDROID || uri.endsWith('.m3u8'));
      if (!isHls && !/^audio\/(mpeg|aac)/.test(type)) return onEnd(new Error());
      if (isHls || afterHead) this.cancel();
      if (isHls) this.seconds = Infinity;
      else afterHead?.();
    };
    const onBytes = (bytes) => {
      const frames = reader.push(bytes).slice(0, 3);
      if (this.seconds === 0) {
        const holds = ({ chunks }) =>
          frames.some((frame) => Buffer.concat(chunks).includes(Buffer.from(frame.bytes)));
        this.origin = downloads.find(holds)?.url ?? uri;
      }
      this.seconds = reader.seconds;
    };
    this.cancel = nativeRequest(uri, { headers, acceptsIcy: true }, { onHead, onBytes, onEnd });
  }
}
