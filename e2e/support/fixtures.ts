import { test as base, expect } from '@playwright/test';
import { instrument, type BrowserRecord } from './browser';
import { startStack, type Stack } from './stack';

interface Fixtures {
  /** Starts a stack that is closed when the test ends. */
  startStack: typeof startStack;
  browserRecord: BrowserRecord;
  /** Console errors or warnings that a test expects: `test.use({ expectedConsole: /…/ })`. */
  expectedConsole: RegExp | undefined;
}

export const test = base.extend<Fixtures>({
  expectedConsole: [undefined, { option: true }],

  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  async startStack({}, use) {
    const stacks: Pick<Stack, 'close'>[] = [];
    await use(async (options) => {
      const stack = await startStack(options);
      stacks.push(stack);
      return stack;
    });
    await Promise.all(stacks.map((stack) => stack.close()));
  },

  browserRecord: [
    // Naming startStack makes the stacks close after this check, so their end adds no errors.
    async ({ context, expectedConsole, startStack: _closesLater }, use) => {
      const record = await instrument(context);
      await use(record);
      const problems = record.consoleProblems.filter((line) => !expectedConsole?.test(line));
      expect(problems, 'errors and warnings on the console').toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
