import fc from 'fast-check';
import { describeError } from './describe-error';

const firstLine = (message, passwords = []) => describeError(new Error(message), passwords).split('\n')[0];

it.each([
  ['Authorization: Basic OnNlY3JldA==', 'Authorization:[hidden]'],
  ['{"authorization":"Basic OnNlY3JldA=="}', '{"authorization":[hidden]'],
  ['Unexpected char in Basic OnNlY3JldA== at 3', 'Unexpected char in Basic [hidden] at 3'],
  ['{"name":"Porch","password":"not saved yet"}', '{"name":"Porch","password":[hidden]'],
  ['"{\\"password\\":\\"not saved yet\\"}"', '"{\\"password\\":[hidden]'],
  ['https://me:p@ss@lamp.example/api', 'https://[hidden]@lamp.example/api'],
  ['Wrong password', 'Wrong password'],
])('describes %s as %s', (message, expected) => {
  expect(firstLine(message)).toBe(`Error: ${expected}`);
});

it('hides the whole of a password that contains another', () => {
  expect(firstLine('porch-lamp-2027', ['porch-lamp', 'porch-lamp-2027', ''])).toBe('Error: [hidden]');
});

it('leaves no part of a password that lies across the cut', () => {
  expect(describeError(`${'x'.repeat(7980)}zzzzzzzzzzzz`, ['zzzzzzzzzzzz'])).not.toContain('z');
});

it('hides any password, however it was quoted', () => {
  const quoting = fc.constantFrom(String, encodeURIComponent, text => JSON.stringify(text).slice(1, -1), text => text.normalize('NFD'));
  const passwords = fc.oneof(fc.string({ minLength: 8 }), fc.string({ minLength: 8, unit: 'grapheme' }));
  fc.assert(fc.property(passwords, quoting, (password, quote) => {
    expect(describeError(`«${quote(password)}»`, [password])).toBe('Thrown value: «[hidden]»');
  }), { seed: 5, numRuns: 300 });
});
