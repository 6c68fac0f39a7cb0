import compress from '@fastify/compress';
import etag from '@fastify/etag';
import Fastify from 'fastify';
import { bridgeRoutes } from './bridge/bridge-routes';
import { listen } from './listen';
import { isLoopbackHost } from './network/address-scope';
import type { Settings } from './settings';
import { loadStations } from './stations/catalogue';
import { stationRoutes } from './stations/station-routes';
import { fileRoutes } from './videos/file-routes';
import { listRoutes } from './videos/list-routes';
import { openVideos } from './videos/videos';
import { TitleWatcher } from './watcher/title-watcher';
import type { WatchTiming } from './watcher/watch-timing';
import { webApp } from './web-app';

export interface BackendOptions {
  /** The app's browser build. With it, a backend on loopback also runs the bridge. */
  webRoot?: string;
  log(line: string): void;
  /** Called at most once, when the watcher's first tries reach no ranked station. */
  onNoStationReachable?(): void;
  watchTiming?: Partial<WatchTiming>;
}

export interface Backend {
  url: string;
  close(): Promise<void>;
}

export async function startBackend(settings: Settings, options: BackendOptions): Promise<Backend> {
  const { webRoot, log } = options;
  const stations = await loadStations(settings.stationsFile, log);
  const watcher = new TitleWatcher(stations, {
    maxKbps: settings.watchMaxKbps,
    contact: settings.watchContact,
    timing: options.watchTiming,
    onNoStationReachable: options.onNoStationReachable,
  });

  // There is no request log: it would tell who listens to which station.
  const app = Fastify({
    forceCloseConnections: true,
    requestTimeout: 10_000,
    bodyLimit: 1024,
    routerOptions: { maxParamLength: 1000 },
  });
  app.addHook('onError', (_request, _reply, error, done) => {
    if (error.statusCode === undefined) log(`A request failed: ${error.stack}`);
    done();
  });

  try {
    const videos = await openVideos(settings, watcher, log);
    app.addHook('onClose', videos.close);
    await app.register(fileRoutes, videos);
    // Answers in this scope get an ETag and are compressed.
    await app.register(async (api) => {
      await api.register(etag, { weak: true });
      await api.register(compress, { encodings: ['gzip'], globalDecompression: false });
      await api.register(stationRoutes, { stations, watcher });
      await api.register(listRoutes, videos);
    });
    if (webRoot) {
      const local = isLoopbackHost(settings.host);
      await app.register(webApp, { root: webRoot, compressed: !local });
      if (local) {
        const world = await loadStations(settings.worldStationsFile, log);
        await app.register(bridgeRoutes, { stations: [...world, ...stations] });
      }
    }
    app.addHook('preClose', async () => watcher.stop());
    const url = await listen(app, settings);
    watcher.start();
    return { url, close: () => app.close() };
  } catch (error) {
    await app.close();
    throw error;
  }
}
