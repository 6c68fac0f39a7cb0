// The native half of react-native-tcp-socket, on real sockets.
import { createServer } from 'node:net';
import { DeviceEventEmitter, NativeModules } from 'react-native';

const { timers } = globalThis.outside;
const emit = (name, event) => timers.setImmediate(() => DeviceEventEmitter.emit(name, event));
let nextClientId = 5000;

export const tcpSockets = {
  /** 'works', 'refuses' to listen, or 'is-never-read'. */
  listener: 'works',
  /** Servers and their clients, by id. */
  open: new Map(),
  /** Calls on which Android's module throws, and takes the app down. */
  crashes: [],

  uninstall() {
    NativeModules.TcpSockets = undefined;
  },
  reset() {
    for (const socket of this.open.values()) (socket.destroy ?? socket.close).call(socket);
    Object.assign(this, { listener: 'works', open: new Map(), crashes: [] });
    NativeModules.TcpSockets = nativeModule;
  },
};

function find(id, call) {
  if (!tcpSockets.open.has(id)) tcpSockets.crashes.push(`${call}: no socket with id ${id}`);
  return tcpSockets.open.get(id);
}

function admit(serverId, socket) {
  const id = nextClientId++;
  tcpSockets.open.set(id, socket);
  socket.on('error', ({ message }) => emit('error', { id, error: message }));
  if (tcpSockets.listener === 'is-never-read') return;
  emit('connection', { id: serverId, info: { id, connection: {} } });
  socket.on('data', (data) => emit('data', { id, data: data.toString('base64') }));
  socket.on('end', () => emit('end', { id }));
}

const nativeModule = {
  addListener() {},
  removeListeners() {},
  listen(id, { port, host }) {
    if (tcpSockets.listener === 'refuses') return emit('error', { id, error: 'EACCES' });
    const server = createServer({ allowHalfOpen: true }, (socket) => admit(id, socket));
    tcpSockets.open.set(id, server);
    server.listen(port, host, () => {
      const { address: localAddress, port: localPort } = server.address();
      emit('listening', { id, connection: { localAddress, localPort } });
    });
  },
  write(id, base64, msgId) {
    find(id, 'write')?.write(base64, 'base64', (error) => {
      emit('written', { id, msgId, err: error?.message });
      if (error) emit('error', { id, error: error.message });
    });
  },
  end(id) {
    tcpSockets.open.get(id)?.destroy();
    if (tcpSockets.open.delete(id)) emit('close', { id });
  },
  destroy: (id) => nativeModule.end(id),
  close(id) {
    find(id, 'close')?.close();
    tcpSockets.open.delete(id);
  },
};
