import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { APP } from '../launch/paths.js';
import { planPhoneRun } from '../tasks/phone.js';

describe('the plan for a development build', () => {
  it('opens a backend to the network, and hands Expo the arguments', () => {
    const { backend, app } = planPhoneRun('android', ['--device'], { PORT: '3000' });
    assert.equal(backend?.command.at(-1), 'serve');
    assert.deepEqual(backend?.env, { HOST: '0.0.0.0', PORT: '8080' });
    assert.deepEqual(app.command.slice(2), ['run:android', '--device']);
    assert.equal(app.cwd, APP);
  });

  it('starts no backend when the app is pointed at one', () => {
    const plan = planPhoneRun('ios', [], { EXPO_PUBLIC_API_URL: 'https://radio.example' });
    assert.equal(plan.backend, undefined);
    assert.equal(plan.app.command.at(-1), 'run:ios');
  });
});
