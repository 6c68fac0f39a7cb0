import { AppState } from 'react-native';
import { audioSystem } from './fake-expo-audio';
import { downloads } from './fake-expo-fetch';
import { tcpSockets } from './fake-tcp-sockets';

const { timers } = globalThis.outside;
const appTimers = new Set();
/** Those that fell due while frozen, which fire on unlocking. */
const overdue = new Map();
let areTimersFrozen = false;

// The app's timers are real until the phone locks.
for (const kind of ['Timeout', 'Interval']) {
  globalThis[`set${kind}`] = (callback, ms, ...args) => {
    const fire = () => callback(...args);
    const timer = timers[`set${kind}`](
      () => (areTimersFrozen ? overdue.set(timer, fire) : fire()),
      ms,
    );
    appTimers.add(timer);
    return timer;
  };
  globalThis[`clear${kind}`] = (timer) => {
    timers.clearTimeout(timer);
    overdue.delete(timer);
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
  for (const [timer, fire] of overdue) {
    overdue.delete(timer);
    fire();
  }
}

/** Ends whatever the app left running, as the end of its process would. */
export function switchPhoneOff() {
  for (const timer of appTimers) timers.clearTimeout(timer);
  appTimers.clear();
  overdue.clear();
  areTimersFrozen = false;
  AppState.addEventListener.mockClear();
  AppState.currentState = 'active';
  audioSystem.reset();
  tcpSockets.reset();
  downloads.length = 0;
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
