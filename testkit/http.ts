// node:http also works under jest-expo, which replaces fetch, and it can pick its source address.
import { request, type IncomingHttpHeaders } from "node:http";
import type { LiveUpdate } from "@gym/contract";
import { createParser } from "eventsource-parser";

export interface Sending {
  body?: unknown;
  headers?: Record<string, string>;
  /** A loopback address to send from. */
  from?: string;
}

export interface Answer<T> {
  status: number;
  headers: IncomingHttpHeaders;
  text: string;
  body: T;
}

export function send<T = unknown>(
  base: string,
  method: string,
  path: string,
  { body, headers, from }: Sending = {},
): Promise<Answer<T>> {
  const payload =
    body === undefined || typeof body === "string" || ArrayBuffer.isView(body)
      ? (body as string | undefined)
      : JSON.stringify(body);
  const framing = payload !== undefined && {
    "content-type": "application/json",
    "content-length": Buffer.byteLength(payload),
  };
  return new Promise((resolve, reject) => {
    const options = {
      method,
      headers: { ...framing, ...headers },
      localAddress: from,
    };
    const outgoing = request(base + path, options, (response) => {
      const chunks: Buffer[] = [];
      response
        .on("data", (chunk: Buffer) => chunks.push(chunk))
        .on("error", reject);
      response.on("end", () => {
        const text = Buffer.concat(chunks).toString();
        const isJson =
          response.headers["content-type"]?.includes("json") && text;
        resolve({
          status: response.statusCode ?? 0,
          headers: response.headers,
          text,
          body: isJson ? JSON.parse(text) : text,
        });
      });
    });
    outgoing.on("error", reject).end(payload);
  });
}

export interface OpenStream {
  updates: LiveUpdate[];
  /** Every topic that the updates have named. */
  topics: string[];
  ended: Promise<void>;
  close: () => void;
}

/** Opens the live stream, and resolves once the server says that it is ready. */
export function openStream(
  base: string,
  accessToken: string,
  onUpdate?: (update: LiveUpdate) => void,
): Promise<OpenStream> {
  return new Promise((resolve, reject) => {
    const outgoing = request(
      `${base}/me/stream`,
      { headers: { authorization: `Bearer ${accessToken}` }, agent: false },
      (response) => {
        if (response.statusCode !== 200)
          reject(new Error(`The stream answered ${response.statusCode}`));
        const stream: OpenStream = {
          updates: [],
          topics: [],
          ended: new Promise((done) => response.on("close", done)),
          close: () => outgoing.destroy(),
        };
        const parser = createParser({
          onEvent: ({ data }) => {
            if (data === "ready") resolve(stream);
            if (!data.startsWith("{")) return;
            const update = JSON.parse(data) as LiveUpdate;
            stream.updates.push(update);
            stream.topics.push(...(update.topics ?? []));
            onUpdate?.(update);
          },
        });
        response
          .setEncoding("utf8")
          .on("data", parser.feed)
          .on("error", () => {});
      },
    );
    outgoing.on("error", reject).end();
  });
}
