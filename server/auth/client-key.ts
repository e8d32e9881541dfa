import ipaddr from 'ipaddr.js';

/** An IPv6 subscriber controls at least a network of this prefix length. */
const IPV6_PREFIX_LENGTH = 64;

/** Returns the rate limit key of `clientAddress`: an IPv4 address or an IPv6 network. */
export function getClientKey(clientAddress: string): string {
  // A proxy can forward a value that is not an address, such as "unknown".
  if (!ipaddr.isValid(clientAddress)) return 'unknown';

  const address = ipaddr.process(clientAddress);
  if (address.kind() === 'ipv4') return address.toString();
  return ipaddr.IPv6.networkAddressFromCIDR(`${clientAddress}/${IPV6_PREFIX_LENGTH}`).toString();
}
