import ipaddr from 'ipaddr.js';
import { lookup } from 'node:dns';
import { isIP, type LookupFunction } from 'node:net';
import { Agent, buildConnector } from 'undici';
import { FeedError } from './feed-error';

export type AddressPredicate = (address: string) => boolean;

const GLOBAL_IPV6_RANGE = ipaddr.parseCIDR('2000::/3');

/** Tells whether `address` is a globally routable unicast IP address. */
export function isPublicAddress(address: string): boolean {
  if (!isIP(address)) return false;
  const parsed = ipaddr.parse(address);
  return parsed.range() === 'unicast' && (parsed.kind() === 'ipv4' || parsed.match(GLOBAL_IPV6_RANGE));
}

function createAddressError(): FeedError {
  return new FeedError('address_not_allowed', 'isAddressAllowed refused every address of the host');
}

/** The socket connects to the addresses that were checked, so a second DNS answer cannot replace them. */
function createGuardedLookup(isAddressAllowed: AddressPredicate): LookupFunction {
  return (hostname, options, callback) => {
    lookup(hostname, { ...options, all: true }, (error, addresses) => {
      if (error) return callback(error, []);
      const allowedAddresses = addresses.filter(({ address }) => isAddressAllowed(address));
      callback(allowedAddresses.length > 0 ? null : createAddressError(), allowedAddresses);
    });
  };
}

/** Returns an agent that connects only to allowed IP addresses. `ca` replaces the trusted certificates. */
export function createGuardedAgent(isAddressAllowed: AddressPredicate, ca: string | undefined): Agent {
  // With autoSelectFamily, the socket expects a list of addresses from `lookup`.
  const connect = buildConnector({ ca, autoSelectFamily: true, lookup: createGuardedLookup(isAddressAllowed) });
  return new Agent({
    connect(options, callback) {
      // The socket skips `lookup` for an IP literal.
      if (isIP(options.hostname) && !isAddressAllowed(options.hostname)) callback(createAddressError(), null);
      else connect(options, callback);
    },
  });
}
