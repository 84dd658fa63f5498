import type { Request } from 'express';

export const LOOPBACK_HOST = '127.0.0.1';
export const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

const LOOPBACK_ADDRESSES = ['127.0.0.1', '::1', '::ffff:127.0.0.1'];

/** The peer address excludes other devices on the LAN. The Host header excludes DNS rebinding. */
export function isLoopbackRequest({ socket, headers }: Request): boolean {
  return (
    LOOPBACK_ADDRESSES.includes(socket.remoteAddress ?? '') &&
    LOOPBACK_ORIGIN_PATTERN.test(`http://${headers.host}`)
  );
}
