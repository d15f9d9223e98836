import ipaddr from 'ipaddr.js';

/** Returns an IPv4 address itself, and the /64 network of an IPv6 address, since one client holds all of it. */
export function getNetworkAddress(clientAddress: string): string {
  if (!ipaddr.isValid(clientAddress)) return 'unknown';
  const address = ipaddr.process(clientAddress);
  if (address.kind() === 'ipv4') return address.toString();
  return ipaddr.fromByteArray(address.toByteArray().fill(0, 8)).toString();
}
