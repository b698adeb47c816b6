import ipaddr from 'ipaddr.js';
import { lookup } from 'node:dns';
import type { LookupFunction } from 'node:net';

// A user names the address to push to, and must not reach the server's own network with it.

export function isPublicAddress(address: string): boolean {
  const parsed = ipaddr.process(address);
  const isAssigned = parsed.kind() === 'ipv4' || parsed.match(ipaddr.parseCIDR('2000::/3'));
  return isAssigned && parsed.range() === 'unicast';
}

/** A name passes here, and is judged by `lookUpPublic` at the moment of connecting. */
export function mayBePublic({ protocol, hostname }: URL): boolean {
  const host = hostname.replace(/^\[|\]$/g, '');
  return protocol === 'https:' && (!ipaddr.isValid(host) || isPublicAddress(host));
}

export function privateAddressError(): Error {
  return new Error('A push address is private, or not HTTPS; see SHN_PUSH_ALLOW_PRIVATE');
}

export const lookUpPublic: LookupFunction = (host, options, found) => {
  lookup(host, options, (error, result, family) => {
    const addresses = Array.isArray(result) ? result.map(({ address }) => address) : [result];
    found(
      error ?? (addresses.every(isPublicAddress) ? null : privateAddressError()),
      result,
      family,
    );
  });
};
