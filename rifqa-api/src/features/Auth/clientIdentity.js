import ipaddr from 'ipaddr.js';

// Excludes spaces, so that a header can never equal the address fallback.
const INSTALL_ID_PATTERN = /^[\x21-\x7e]{1,200}$/;
const IPV6_NETWORK_PART_COUNT = 4;

/** Returns the client's IPv4 address, or its IPv6 /64 network, which one subscriber controls. */
export function getClientAddress(request) {
  if (!ipaddr.isValid(request.ip ?? '')) return 'unknown';
  const address = ipaddr.process(request.ip);
  if (address.kind() === 'ipv4') return address.toString();
  return address.parts.slice(0, IPV6_NETWORK_PART_COUNT).join(':');
}

/** Returns X-Install-Id, or the client's address when the header is missing or malformed. */
export function getInstallId(request) {
  const header = request.headers['x-install-id'] ?? '';
  return INSTALL_ID_PATTERN.test(header) ? header : `address ${getClientAddress(request)}`;
}
