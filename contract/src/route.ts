import type { z } from "zod";
import { byId } from "./fields";

/** One HTTP route. The server, its OpenAPI document and the app all read this. */
export interface RouteSpec {
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  url: string;
  summary: string;
  /** Left out, the route needs a token. */
  access?: "public" | "staff";
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  reply: z.ZodType;
  /** The media type of a body or reply that is not JSON. */
  consumes?: "text/csv";
  produces?: "text/csv" | "text/event-stream";
  /** May answer 202, and go on working. */
  startsJob?: true;
  /** A write that an app below the minimum version may still make. */
  whenOutdated?: true;
  /** Open to a device whose temporary password has run out. */
  whenPasswordExpired?: true;
}

type Part = "params" | "query" | "body";
type PartsOf<R> = Extract<keyof R, Part>;

/** What a caller sends. */
export type RouteInput<R extends RouteSpec> = {
  [P in PartsOf<R>]: z.input<R[P]>;
};

/** What a handler receives, once parsed. */
export type ParsedInput<R extends RouteSpec> = {
  [P in PartsOf<R>]: z.output<R[P]>;
};

export type ReplyOf<R extends RouteSpec> = z.output<R["reply"]>;

export type BodyOf<R extends RouteSpec> = z.output<R["body"]>;

export const staffById = { access: "staff", params: byId } as const;

export function defineRoutes<const T extends Record<string, RouteSpec>>(
  routes: T,
): T {
  return routes;
}
