import { BlockList, isIP } from 'node:net';

const LOOPBACK = new BlockList();
LOOPBACK.addSubnet('127.0.0.0', 8);
LOOPBACK.addAddress('::1', 'ipv6');

/** An IPv6 address is written in brackets in a URL, and without them everywhere else. */
export const withoutBrackets = (host) => host.replace(/^\[(.*)\]$/, '$1');

export function isLoopback(host) {
  const address = withoutBrackets(host).toLowerCase();
  const family = isIP(address);
  return family ? LOOPBACK.check(address, `ipv${family}`) : address === 'localhost';
}

/** One address, or a subnet that is narrower than everything. */
export function isAddressOrSubnet(text) {
  const [, address, bits] = /^([^/]+)(?:\/([1-9]\d*))?$/.exec(text) ?? [];
  const family = isIP(address);
  return family > 0 && Number(bits ?? 1) <= (family === 4 ? 32 : 128);
}

/** `Name <address>`, or an address alone. Brackets and commas in the name are part of it. */
export function mailboxOf(text) {
  const [, name = '', address = text] = /^([^<>\r\n]*)<(.+)>$/.exec(text) ?? [];
  const quoted = /^"(.*)"$/.exec(name.trim())?.[1].replace(/\\(.)/g, '$1');
  return { name: quoted ?? name.trim(), address: address.trim() };
}
