import axios, { type AxiosInstance, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { Emitter } from '../emitter';
import { logFailure } from '../event-log';
import { defaultApiUrl } from './api-url';

const TIMEOUT_MS = 10_000;
const PROXY_STATUSES = [429, 502, 503, 504];
/** A request's headers and its answer's, which the app can't see whole. */
const HEADER_BYTES = 550;

interface BackendRequest extends Pick<
  AxiosRequestConfig,
  'params' | 'signal' | 'headers' | 'validateStatus'
> {
  /** Called with a close estimate of what the exchange cost. */
  onBytes?(bytes: number): void;
}

/** Our own backend. */
export class Backend {
  readonly url = (process.env.EXPO_PUBLIC_API_URL || defaultApiUrl()).replace(/\/+$/, '');
  /** Fires when a request gets no answer at all. */
  readonly silent = new Emitter();
  private client?: AxiosInstance;

  /** The caller validates `data`. */
  async get(
    path: string,
    { onBytes, ...config }: BackendRequest = {},
  ): Promise<AxiosResponse<unknown>> {
    try {
      const response = await this.http.get<unknown>(path, config);
      const bodyBytes = Number(response.headers['content-length']) || sizeAsJson(response.data);
      onBytes?.(HEADER_BYTES + (response.status === 304 ? 0 : bodyBytes));
      return response;
    } catch (error) {
      if (axios.isAxiosError(error) && !axios.isCancel(error) && !error.response)
        this.silent.emit();
      throw error;
    }
  }

  /** Whether it, or the proxy in front of it, answers. A portal's page is no answer. */
  async answers(signal: AbortSignal): Promise<boolean> {
    try {
      const { status, headers } = await this.http.head('/stations', {
        signal,
        validateStatus: null,
        headers: { 'Cache-Control': 'no-cache' },
      });
      return PROXY_STATUSES.includes(status) || String(headers['content-type']).includes('json');
    } catch (error) {
      if (!signal.aborted) logFailure('Reaching the backend', error);
      return false;
    }
  }

  // Made on first use, so that a start with a warm cache does not load axios.
  private get http(): AxiosInstance {
    return (this.client ??= axios.create({ baseURL: this.url, timeout: TIMEOUT_MS }));
  }
}

function sizeAsJson(data: unknown): number {
  return data ? new TextEncoder().encode(JSON.stringify(data)).length : 0;
}
