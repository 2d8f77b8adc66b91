import ipaddr from 'ipaddr.js';
import type { AddressRow } from './queries';

/** One spelling for each address: a dual-stack socket writes IPv4 as `::ffff:…`. */
export function normalAddress(address: string): string {
  return ipaddr.isValid(address)
    ? ipaddr.process(address).toString()
    : 'unknown';
}

/** The block within which a branch's provider usually moves it. */
export function rangeOf(address: string): string {
  if (!ipaddr.isValid(address)) return address;
  const [family, bits] = address.includes(':')
    ? [ipaddr.IPv6, 64]
    : [ipaddr.IPv4, 24];
  return `${family.networkAddressFromCIDR(`${address}/${bits}`).toString()}/${bits}`;
}

export function isTrusted(
  known: readonly AddressRow[],
  address: string,
): boolean {
  const trusted = known.filter(row => row.trusted).map(row => row.address);
  return trusted.includes(address) || trusted.includes(rangeOf(address));
}

export function awaitingTrust(known: readonly AddressRow[]): string[] {
  return known
    .map(row => row.address)
    .filter(address => !isTrusted(known, address) && !address.includes('/'));
}
