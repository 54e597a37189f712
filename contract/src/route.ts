import type { z } from "zod";
import type { Topic } from "./live";
import type { Permission } from "./permissions";

/** One HTTP route. The server, its OpenAPI document and the app all read this. */
export interface RouteSpec {
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  url: string;
  summary: string;
  /** The permission that the caller needs, or "public" for a route that needs no token. */
  access: Permission | "public";
  /** For a read, or a write's facts: an app that shows it reads it again when one of these changes. */
  follows?: readonly Topic[];
  /** What a person is shown before they confirm this write. `previewOf` is the route that answers with it. */
  facts?: z.ZodType;
  /** Set by `previewOf`. */
  previews?: true;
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

export type FactsOf<R extends RouteSpec> = z.output<R["facts"]>;

export type ConfirmedRoute = RouteSpec & { facts: z.ZodType };

export type PreviewOf<R extends ConfirmedRoute> = Omit<
  R,
  "facts" | "reply" | "url" | "summary"
> & {
  reply: R["facts"];
  url: string;
  summary: string;
};

/** The same call with `/preview` added. It does the write, answers with its facts, and undoes it. */
export function previewOf<R extends ConfirmedRoute>({
  facts,
  ...spec
}: R): PreviewOf<R> {
  return {
    ...spec,
    url: `${spec.url}/preview`,
    summary: `Preview, changing nothing: ${spec.summary}`,
    reply: facts,
    previews: true,
  } as unknown as PreviewOf<R>;
}

type Shown = { method: "GET" } | { facts: z.ZodType };

/** Whatever a screen can show must say what it follows, or it does not compile. */
export function defineRoutes<const T extends Record<string, RouteSpec>>(
  routes: T & {
    [K in keyof T]: T[K] extends Shown
      ? { follows: readonly Topic[] }
      : unknown;
  },
): T {
  return routes;
}
