import { SingleBar } from 'cli-progress';

/** Shows a bar while `work` runs. It goes to standard error, and only to a terminal. */
export async function withProgress<T>(
  things: string,
  work: (onProgress: (done: number, total: number) => void) => Promise<T>,
): Promise<T> {
  const format = `{bar} {value}/{total} ${things}`;
  // Left to itself the bar turns line wrapping off, and a Ctrl-C would leave the terminal so.
  const bar = new SingleBar({ format, clearOnComplete: true, linewrap: true });
  let hasStarted = false;
  try {
    return await work((done, total) => {
      if (hasStarted) bar.update(done);
      else bar.start(total, done);
      hasStarted = true;
    });
  } finally {
    bar.stop();
  }
}
