import type { IncomingHttpHeaders } from "node:http";
import type { FastifyRequest } from "fastify";

const PROXY_HEADERS = [
  "x-forwarded-for",
  "x-forwarded-host",
  "x-forwarded-proto",
  "x-real-ip",
  "forwarded",
  "via",
];

export function isProxied(headers: IncomingHttpHeaders): boolean {
  return PROXY_HEADERS.some((name) => headers[name] !== undefined);
}

/** Fastify lists more than the socket's own address only when it trusts that address to name the caller. */
export function cameThroughUntrustedProxy(request: FastifyRequest): boolean {
  return isProxied(request.headers) && (request.ips?.length ?? 1) === 1;
}
