// The native half of Expo's fetch. It has no back-pressure, and only `cancel` ends a download.
import { Platform } from 'react-native';
import { nativeRequest } from './native-http';

const { SharedObject } = globalThis.expo;

/** What the app has fetched, newest first, as `{ url, init, chunks }`. */
export const downloads = [];

class NativeResponse extends SharedObject {
  unread = [];

  get status() {
    return this.head.status;
  }
  get statusText() {
    return '';
  }
  get url() {
    return this.head.url;
  }
  get _rawHeaders() {
    return this.head.headers;
  }

  async startStreaming() {
    await new Promise((resolve) => globalThis.outside.timers.setImmediate(resolve));
    const sofar = new Uint8Array(Buffer.concat(this.unread));
    this.unread = undefined;
    if (this.isComplete) return sofar;
    this.emit('didReceiveResponseData', sofar);
    void this.ended.then((error) =>
      error ? this.emit('didFailWithError', error.message) : this.emit('didComplete'),
    );
    return null;
  }

  cancelStreaming() {}

  async arrayBuffer() {
    const error = await this.ended;
    if (error) throw error;
    return new Uint8Array(Buffer.concat(this.unread)).buffer;
  }

  async text() {
    return Buffer.from(await NativeResponse.prototype.arrayBuffer.call(this)).toString();
  }
}

class NativeRequest extends SharedObject {
  constructor(response) {
    super();
    this.response = response;
  }

  start(url, init) {
    const { response } = this;
    const [head, end] = [Promise.withResolvers(), Promise.withResolvers()];
    const chunks = [];
    downloads.unshift({ url, init, chunks });
    response.ended = end.promise;
    const onEnd = (error) => {
      response.isComplete = !error;
      head.reject(error);
      end.resolve(error);
    };
    const cancel = nativeRequest(
      url,
      { ...init, acceptsIcy: Platform.OS === 'android' },
      {
        onHead: (found) => head.resolve((response.head = found)),
        onBytes(bytes) {
          chunks.push(bytes);
          if (response.unread) response.unread.push(bytes);
          else response.emit('didReceiveResponseData', new Uint8Array(bytes));
        },
        onEnd,
      },
    );
    this.cancel = () => {
      cancel();
      onEnd(new Error('Fetch request has been canceled'));
    };
    return head.promise;
  }
}

export const ExpoFetchModule = { NativeRequest, NativeResponse };
