import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import type { Writable } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';

const POLL_MS = 25;
const KEPT_OUTPUT_CHARACTERS = 2000;

/** One listener serves them all, since Node warns of a leak at the eleventh. */
const everyChild = new Set<ChildProcess>();
process.once('exit', () => everyChild.forEach((child) => child.kill('SIGKILL')));

/** Child processes that are stopped together, at the latest when this process exits. */
export class Programs {
  private readonly running = new Map<ChildProcess, Promise<unknown>>();
  private readonly timeoutMs: number;
  private failure: Error | undefined;

  constructor(timeoutMs: number) {
    this.timeoutMs = timeoutMs;
  }

  /** Returns the program's standard input, which closes when the program stops. */
  run(command: string, args: string[], options: SpawnOptions = {}): Writable {
    const child = spawn(command, args, { ...options, stdio: ['pipe', 'ignore', 'pipe'] });
    let output = '';
    const note = (text: unknown): void => {
      output = `${output}${text}`.slice(-KEPT_OUTPUT_CHARACTERS);
    };
    child.on('error', note);
    child.stdin.on('error', note);
    child.stderr.on('data', note);
    everyChild.add(child);

    const closed = new Promise((resolve) => child.once('close', resolve)).then(() => {
      everyChild.delete(child);
      this.running.delete(child);
      this.failure ??= new Error(`${command} stopped: ${output}`);
    });
    this.running.set(child, closed);
    return child.stdin;
  }

  /** Repeats `check` until it resolves. Gives up if a program stops, or after the time limit. */
  async waitFor(check: () => Promise<unknown>): Promise<void> {
    const deadline = Date.now() + this.timeoutMs;
    for (;;) {
      try {
        await check();
        return;
      } catch (error) {
        if (this.failure || Date.now() > deadline) throw this.failure ?? error;
        await sleep(POLL_MS);
      }
    }
  }

  async stop(): Promise<void> {
    for (const child of this.running.keys()) child.kill('SIGKILL');
    await Promise.all(this.running.values());
    this.failure = undefined;
  }
}
