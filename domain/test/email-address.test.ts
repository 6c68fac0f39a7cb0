import assert from 'node:assert/strict';
import { test } from 'node:test';
import { emailAddressSchema } from '../src/models/email-address';

test('addresses in either alphabet pass unchanged', () => {
  for (const address of [
    "o'neil.studio+news@mail.radio-9.example",
    'info@ράδιο.ελ',
    'info@xn--hxakzf1b.xn--qxam',
    'στούντιο@ΡΑΔΙΟ.ΕΛ',
  ]) {
    assert.equal(emailAddressSchema.parse(address), address);
  }
});

test('anything but one bare address is refused', () => {
  for (const address of [
    'info@ράδιο',
    'info@ράδιο..ελ',
    'info@-radio.example',
    'in fo@radio.example',
    '.info@radio.example',
    'a@radio.example,b@radio.example',
    'info@radio.example?bcc=b',
    'info@radio.example\nBcc: b',
    'mailto:info@radio.example',
    `${'a'.repeat(250)}@radio.example`,
    `info@${'a'.repeat(100_000)}`,
  ]) {
    assert.equal(emailAddressSchema.safeParse(address).success, false, address);
  }
});
