import { NativeModules } from 'react-native';
import type TcpSockets from 'react-native-tcp-socket';
import { newId } from '@/core/platform/new-id';
import type { Sinks } from '../feed/sink';
import { LocalListener } from './local-listener';

export const platformSinks: Sinks = {
  carries: () => true,
  open(events) {
    if (!NativeModules.TcpSockets) throw new Error('This build has no TcpSockets module');
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- Without its native module it throws as it loads.
    const { createServer } = require('react-native-tcp-socket') as typeof TcpSockets;
    return new LocalListener(createServer, newId(), events);
  },
};
