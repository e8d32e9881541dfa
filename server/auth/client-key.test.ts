import { getClientKey } from './client-key';

test.each([
  ['192.0.2.7', '192.0.2.7'],
  ['::ffff:192.0.2.7', '192.0.2.7'],
  ['2001:db8:1:2:aaaa:bbbb:cccc:dddd', '2001:db8:1:2::'],
  ['2001:DB8:1:2::1', '2001:db8:1:2::'],
  ['fe80::1%eth0', 'fe80::'],
  ['hidden', 'unknown'],
])('getClientKey(%j) returns %j', (clientAddress, expectedKey) => {
  expect(getClientKey(clientAddress)).toBe(expectedKey);
});
