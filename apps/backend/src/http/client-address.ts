import { isIPv6 } from "node:net";
import { expandIPv6 } from "hono/utils/ipaddr";
import type { BackendConfig } from "../dependencies";
import type { AppContext } from "./app-context";

/** Also finds the address in an IPv4-mapped IPv6 address and before a port. */
const IPV4_PATTERN = /\d{1,3}(\.\d{1,3}){3}/;
const IPV6_PREFIX_GROUP_COUNT = 4;

/** Returns the IPv4 address or the IPv6 /64 prefix that the outermost trusted proxy saw. */
export function getClientAddress(
  context: AppContext,
  { trustedProxyCount }: BackendConfig,
): string {
  const forwardedAddresses = context.req.header("X-Forwarded-For")?.split(",") ?? [];
  const addresses = [...forwardedAddresses, context.env?.incoming.socket.remoteAddress];
  const address = addresses.slice(-1 - trustedProxyCount)[0]?.trim() ?? "";

  const ipv4Address = IPV4_PATTERN.exec(address)?.[0];
  if (ipv4Address) return ipv4Address;
  // With a port, an IPv6 address is in brackets.
  const ipv6Address = /^\[(.*)\]/.exec(address)?.[1] ?? address;
  if (!isIPv6(ipv6Address)) return address;
  return expandIPv6(ipv6Address.toLowerCase()).split(":", IPV6_PREFIX_GROUP_COUNT).join(":");
}
