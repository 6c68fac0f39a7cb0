// The developer's commands behind package.json's scripts: node scripts/task.js TASK [ARGUMENTS]
import { ensureServerBundle, ensureWebBuild } from './launch/builds.js';
import { ensureDependencies } from './launch/dependencies.js';
import { onSupportedNode } from './launch/node-version.js';
import { exitCodeOf, LaunchError, runMain } from './launch/processes.js';
import { planPhoneRun, runPhonePlan } from './tasks/phone.js';
import { ensureChromium } from './tasks/test-programs.js';

/** @type {Record<string, (args: string[]) => Promise<number | void>>} */
const TASKS = {
  async build() {
    await ensureWebBuild();
    await ensureServerBundle();
  },
  async bench(names) {
    await ensureChromium();
    return exitCodeOf([process.execPath, '--import', 'tsx', 'bench/run.ts', ...names]);
  },
  async test(parts) {
    // Loaded late, since an old Node lacks what it imports.
    const { runTests } = await import('./tasks/test.js');
    await runTests(parts);
  },
  android: (args) => runPhonePlan(planPhoneRun('android', args, process.env)),
  ios: (args) => runPhonePlan(planPhoneRun('ios', args, process.env)),
};

await runMain(async () => {
  const [name = '', ...args] = process.argv.slice(2);
  const task = Object.hasOwn(TASKS, name) ? TASKS[name] : undefined;
  if (!task) throw new LaunchError(`Name a task: ${Object.keys(TASKS).join(', ')}.`);
  return onSupportedNode(async () => {
    await ensureDependencies();
    return task(args);
  });
});
