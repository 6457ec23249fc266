import ipaddr from "ipaddr.js";

/** The most that a provider usually gives one subscriber. */
const IPV6_PREFIX = 56;

/** What the limits on tries count as one address. Whoever has one IPv6 address has its whole network to choose from. */
export function clientNetwork(address = ""): string {
  // Some proxies add the client's port, which is new with each connection.
  const bare = address.replace(/^\[(.+)\](?::\d+)?$|^([\d.]+):\d+$/, "$1$2");
  if (!ipaddr.isValid(bare)) return "unknown";
  const parsed = ipaddr.process(bare);
  return String(parsed.kind() === "ipv4" ? parsed : ipaddr.IPv6.networkAddressFromCIDR(`${parsed}/${IPV6_PREFIX}`));
}
