import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { inSlices } from './in-slices';

/** It hands back text, since receiving the objects would take as long as parsing them. */
const SPLIT_INTO_ENTRIES = `
  const { parentPort, workerData } = require('node:worker_threads');
  const content = JSON.parse(workerData);
  parentPort.postMessage(Array.isArray(content) && content.map((entry) => JSON.stringify(entry)));
`;

/** `JSON.parse` that holds up no request. Undefined if the text is JSON, but no array. */
export async function parseJsonArray(text: string): Promise<unknown[] | undefined> {
  const worker = new Worker(SPLIT_INTO_ENTRIES, { eval: true, execArgv: [], workerData: text });
  const [texts] = (await once(worker, 'message')) as [string[] | false];
  if (!texts) return undefined;
  const entries: unknown[] = [];
  await inSlices(texts, (entry) => entries.push(JSON.parse(entry)));
  return entries;
}
