import { USER_AGENT } from '@greek-radio/domain/stream/stream-requester';
import { Platform } from 'react-native';
import type { Backend } from '@/core/platform/network/backend';
import type { Network } from '@/core/platform/network/network-state';
import { addressesOf, type StationAccess } from './station-access';

export function reachStations(_backend: Backend, network: Network): StationAccess {
  return {
    addresses: addressesOf,
    // Shoutcast answers a browser's agent with a web page.
    playerSource: ({ url }) => ({ uri: url, headers: { 'User-Agent': USER_AGENT } }),
    // iOS may reject `ICY 200 OK`, in words that can't be told from any other failure's.
    playerReadsMore: () => Platform.OS === 'ios' && network.store.getState().online,
  };
}
