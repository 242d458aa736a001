import { isIPv6 } from 'node:net';
import type { HttpsFunction } from 'firebase-functions/https';

export type HttpResponse = Parameters<HttpsFunction>[1];

const IPV6_GROUP_COUNT = 8;
const IPV6_NETWORK_GROUP_COUNT = 4;

function getIpv6Network(address: string): string {
  const [head = [], tail = []] = address.split('::').map((part) => part.match(/[^:]+/g) ?? []);
  const zeros = Array<string>(IPV6_GROUP_COUNT - head.length - tail.length).fill('0');
  return `${[...head, ...zeros, ...tail].slice(0, IPV6_NETWORK_GROUP_COUNT).join(':')}::/64`;
}

/**
 * Reads the last X-Forwarded-For entry, which Google's front end appends. Express's `request.ip` is
 * the first entry, which the caller writes. An IPv6 caller chooses the lower 64 bits too, so the
 * result is its /64 network. Behind a load balancer or Hosting, the last entry would be that proxy.
 */
export function getClientAddress(forwardedForHeader = ''): string {
  const address = forwardedForHeader.split(',').at(-1)?.trim() ?? '';
  return isIPv6(address) ? getIpv6Network(address) : address;
}
