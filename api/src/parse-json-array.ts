import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { inSlices } from './in-slices';

/** It hands back text, since receiving the objects would take as long as parsing them. */
const SPLIT_INTO_ENTRIES = `
  const { parentPort, workerData } = require('node:worker_threads');
  function asText(entry) {
    try {
      return JSON.stringify(entry);
    } catch {
      // Nested thousands deep. As null it is skipped and named, like any other bad entry.
      return 'null';
    }
  }
  const content = JSON.parse(workerData.text);
  parentPort.postMessage(Array.isArray(content) && content.slice(0, workerData.limit).map(asText));
`;

/** An array's first `limit` entries, parsed without holding up a request. Undefined for other JSON. */
export async function parseJsonArray(text: string, limit: number): Promise<unknown[] | undefined> {
  const worker = new Worker(SPLIT_INTO_ENTRIES, {
    eval: true,
    execArgv: [],
    workerData: { text, limit },
  });
  const [texts] = (await once(worker, 'message')) as [string[] | false];
  if (!texts) return undefined;
  const entries: unknown[] = [];
  await inSlices(texts, (entry) => entries.push(JSON.parse(entry)));
  return entries;
}
