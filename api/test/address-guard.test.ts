import assert from 'node:assert/strict';
import { test } from 'node:test';
import { AddressGuard } from '../src/network/address-guard';

// The guard only judges addresses, and the resolver is a mock: nothing here opens a socket.
const PUBLIC_IP = '93.184.216.34';
const NAMES: Record<string, string[]> = {
  'radio.example': [PUBLIC_IP],
  'inside.example': ['10.0.0.5'],
  'mixed.example': ['192.168.1.1', PUBLIC_IP, '::1'],
  localhost: ['127.0.0.1'],
};
const guardOf = (listed: string) => new AddressGuard(listed, async (host) => NAMES[host] ?? []);
const FORBIDDEN = { reason: 'forbidden-address' };

test('a public address may lead to no private one, however that is written', async () => {
  const hosts = ['127.0.0.1', '2130706433', '0x7f.1', '0.0.0.0', '10.1.2.3', '172.16.0.1'];
  hosts.push('192.168.0.1', '169.254.0.9', '100.64.0.1', '224.0.0.1', '[::1]', '[::]', '[fd00::1]');
  hosts.push('[fe80::1]', '[::ffff:10.0.0.1]', '[64:ff9b::a00:1]', 'localhost', 'inside.example');
  for (const host of hosts) {
    await assert.rejects(guardOf('http://radio.example/').admit(`http://${host}/`), FORBIDDEN);
  }
});

test('a listed name may not resolve to a private address', async () => {
  const url = 'http://inside.example/';
  await assert.rejects(guardOf(url).admit(url), FORBIDDEN);
});

test("only a name's public addresses are connected to", async () => {
  const url = 'https://mixed.example/';
  assert.deepEqual(await guardOf(url).admit(url), [PUBLIC_IP]);
});

test('an address listed as private is allowed, until it leads through a public one', async () => {
  for (const listed of ['http://192.168.1.5:8000/a', 'http://localhost/a', 'http://[::1]/a']) {
    const guard = guardOf(listed);
    assert.equal((await guard.admit(listed)).length, 1);
    assert.deepEqual(await guard.admit('http://10.0.0.2/b'), ['10.0.0.2']);
    assert.deepEqual(await guard.admit('http://radio.example/'), [PUBLIC_IP]);
    await assert.rejects(guard.admit(listed), FORBIDDEN);
  }
});
