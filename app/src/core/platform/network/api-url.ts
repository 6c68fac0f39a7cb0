import Constants from 'expo-constants';

const DEVELOPMENT_PORT = 8080;

/** A development build finds the backend on the machine that serves its code. */
export function defaultApiUrl(): string {
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);
  return `http://${hostname}:${DEVELOPMENT_PORT}`;
}
