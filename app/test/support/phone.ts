import { AppState } from 'react-native';
import { audioSystem } from './fake-expo-audio';

const { timers } = globalThis.outside;
const appTimers = new Map();
let areTimersFrozen = false;

// The app's timers are real until the phone locks.
for (const name of ['setTimeout', 'setInterval']) {
  globalThis[name] = (callback, ms, ...args) => {
    const timer = timers[name](() => areTimersFrozen || callback(...args), ms);
    appTimers.set(timer, name);
    return timer;
  };
}

function setAppState(state) {
  AppState.currentState = state;
  for (const [event, listener] of AppState.addEventListener.mock.calls) {
    if (event === 'change') listener(state);
  }
}

/** Android runs no JavaScript timer while it is locked; `freezeTimers` does the same to either. */
export function lockPhone({ freezeTimers = true } = {}) {
  areTimersFrozen = freezeTimers;
  audioSystem.isLocked = true;
  setAppState('background');
}

export function unlockPhone() {
  areTimersFrozen = false;
  audioSystem.isLocked = false;
  setAppState('active');
}

/** Ends whatever the app left running, as the end of its process would. */
export function switchPhoneOff() {
  for (const timer of appTimers.keys()) timers.clearTimeout(timer);
  appTimers.clear();
  areTimersFrozen = false;
  AppState.addEventListener.mockClear();
  AppState.currentState = 'active';
  audioSystem.reset();
}

/** Real time, also while the app's timers are frozen. */
export const sleep = (ms) => new Promise((resolve) => timers.setTimeout(resolve, ms));

/** Repeats `check` in real time until it stops throwing. */
export async function eventually(check, timeoutMs = 15_000) {
  const deadline = performance.now() + timeoutMs;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (performance.now() > deadline) throw error;
      await sleep(20);
    }
  }
}
