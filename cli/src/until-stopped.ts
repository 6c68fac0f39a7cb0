import { STOP_SIGNALS } from '../../scripts/launch/processes.js';

const GRACE_MS = 5000;

export interface Server {
  /** Tells the user where it is. */
  greeting: string;
  close(): Promise<void>;
}

/** Starts a server, and closes it on Ctrl-C or when the system asks. */
export async function runUntilStopped(start: () => Promise<Server>): Promise<void> {
  // The handlers stay: one Ctrl-C arrives from the terminal, and again from each parent process.
  const stopAsked = new Promise((resolve) => {
    for (const signal of STOP_SIGNALS) process.on(signal, resolve);
  });
  const server = await start();
  console.log(`${server.greeting}\nPress Ctrl-C to stop.`);
  await stopAsked;
  setTimeout(() => {
    console.error(`Still not closed after ${GRACE_MS / 1000} s; stopping anyway.`);
    process.exit(1);
  }, GRACE_MS).unref();
  await server.close();
}
