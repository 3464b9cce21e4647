import type { Request } from "express"
import ipaddr from "ipaddr.js"

/**
 * The subject of a rate limit by address: an IPv4 address, or the /64 prefix of
 * an IPv6 address, because one subscriber controls the whole prefix.
 */
export function getClientNetwork({ ip = "" }: Request): string {
  if (!ipaddr.isValid(ip)) return ip
  const address = ipaddr.process(ip)
  return address.toByteArray().slice(0, 8).join(".")
}
