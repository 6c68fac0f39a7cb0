const listeners = new Set();
let type = 'wifi';

const state = () => ({
  type,
  isConnected: type !== 'none' && type !== 'unknown',
  // What the library reports on iOS once its own ping is off.
  isInternetReachable: false,
  details: type === 'none' ? null : { isConnectionExpensive: type !== 'wifi' },
});

/** 'wifi', 'cellular', 'none', or another of NetInfo's types. */
export function setNetwork(newType) {
  type = newType;
  for (const listener of listeners) listener(state());
}

export default {
  configure: jest.fn(),
  addEventListener(listener) {
    listeners.add(listener);
    void Promise.resolve().then(() => listener(state()));
    return () => listeners.delete(listener);
  },
};
