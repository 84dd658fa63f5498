import { expect, it } from 'vitest';

import { selectLanAddress } from './lan-address';

it('prefers a Wi-Fi address to those of a Docker bridge and a VPN', () => {
  const interfaces = {
    docker0: [{ address: '172.17.0.1' }],
    tun0: [{ address: '10.8.0.2' }],
    wlan0: [{ address: 'fe80::1' }, { address: '192.168.1.20' }],
  };

  expect(selectLanAddress(interfaces)).toBe('192.168.1.20');
});

it('names LAN_ADDRESS when only loopback and public addresses exist', () => {
  const interfaces = { lo: [{ address: '127.0.0.1' }], eth0: [{ address: '203.0.113.5' }] };

  expect(() => selectLanAddress(interfaces)).toThrow('LAN_ADDRESS');
});
