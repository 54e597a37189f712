import { api, HEARTBEAT_MS, type LiveUpdate } from "@gym/contract";
import { createParser } from "eventsource-parser";
import { fetch } from "expo/fetch";
import { installedApp } from "../device/installedApp";
import { tokenVault } from "../device/tokenVault";
import { call } from "./call";
import { APP_HEADERS } from "./http";

const SILENCE_MS = 2.5 * HEARTBEAT_MS;
const FIRST_WAIT_MS = 100;
const LONGEST_WAIT_MS = 15_000;

async function readStream(
  connection: AbortController,
  onUpdate: (update: LiveUpdate) => void,
): Promise<void> {
  // An ordinary call first: it renews the token, or learns that the sign-in is over or the server away.
  await call(api.me);
  const tokens = await tokenVault.read();
  const giveUpLater = () => setTimeout(() => connection.abort(), SILENCE_MS);
  let silence = giveUpLater();
  try {
    const response = await fetch(installedApp.serverUrl + api.stream.url, {
      headers: {
        ...APP_HEADERS,
        Authorization: `Bearer ${tokens?.accessToken}`,
      },
      signal: connection.signal,
    });
    if (!response.ok || !response.body) return;
    const parser = createParser({
      onEvent: ({ data, id }) => {
        if (data === "ready") onUpdate({ seq: Number(id), opened: true });
        else if (data.startsWith("{")) onUpdate(JSON.parse(data) as LiveUpdate);
      },
    });
    const [reader, decoder] = [response.body.getReader(), new TextDecoder()];
    for (
      let chunk = await reader.read();
      !chunk.done;
      chunk = await reader.read()
    ) {
      clearTimeout(silence);
      silence = giveUpLater();
      parser.feed(decoder.decode(chunk.value, { stream: true }));
    }
  } finally {
    clearTimeout(silence);
  }
}

/** Keeps the server's stream open until stopped. Each connection begins with an update that is `opened`. */
export function followLiveStream(
  onUpdate: (update: LiveUpdate) => void,
): () => void {
  let connection: AbortController;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let waitMs = FIRST_WAIT_MS;
  let stopped = false;

  async function connect(): Promise<void> {
    connection = new AbortController();
    await readStream(connection, (update) => {
      waitMs = FIRST_WAIT_MS;
      onUpdate(update);
    }).catch(() => {});
    if (stopped) return;
    retry = setTimeout(connect, waitMs * (1 + Math.random()));
    waitMs = Math.min(waitMs * 3, LONGEST_WAIT_MS);
  }

  void connect();
  return () => {
    stopped = true;
    clearTimeout(retry);
    connection.abort();
  };
}
