import { expect, it } from 'vitest';

import { isLoopbackRequest } from './loopback';

it.each([
  ['127.0.0.1', 'localhost:3000', true],
  ['::1', '[::1]:3000', true],
  ['192.168.1.30', '192.168.1.20:3000', false],
  ['192.168.1.30', 'localhost:3000', false],
  ['127.0.0.1', 'localhost.example.com', false],
])('for peer %s and Host %s returns %s', (remoteAddress, host, expected) => {
  expect(isLoopbackRequest({ socket: { remoteAddress }, headers: { host } })).toBe(expected);
});
