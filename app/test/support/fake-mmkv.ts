// The library's own in-memory mock, kept per id so that values outlive a restart of the app.
const { createMockMMKV } = jest.requireActual(
  '../../../node_modules/react-native-mmkv/src/createMMKV/createMockMMKV',
);
const instances = new Map();

export function createMMKV({ id }) {
  if (!instances.has(id)) instances.set(id, createMockMMKV({ id }));
  return instances.get(id);
}

export const eraseKeyValues = () => instances.clear();
