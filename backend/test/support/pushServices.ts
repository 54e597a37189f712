// Stand-ins, on loopback, for a browser's push service and for gorush.
import { createECDH, randomBytes } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:http";
import { buffer, json } from "node:stream/consumers";
import ece from "http_ece";

async function listening(handler) {
  const server = createServer(handler);
  await once(server.listen(0, "127.0.0.1"), "listening");
  return {
    origin: `http://127.0.0.1:${server.address().port}`,
    hangUp: () => server.closeAllConnections(),
    close: () => server.close().closeAllConnections(),
  };
}

/** Each browser answers with its own `status` and `headers`, or hangs while the status is 0. */
export async function mockPushService() {
  const browsers = [];
  const strays = [];
  const server = await listening(async (request, response) => {
    const browser = browsers[request.url.slice(1)];
    const body = await buffer(request);
    if (!browser) {
      strays.push(request.url);
      return response.writeHead(404).end();
    }
    if (body.length > 4096) return response.writeHead(413).end();
    browser.requests.push({
      headers: request.headers,
      body,
      status: browser.status,
    });
    if (browser.status)
      response.writeHead(browser.status, browser.headers).end();
  });

  function newBrowser() {
    const [privateKey, authSecret] = [
      createECDH("prime256v1"),
      randomBytes(16),
    ];
    const keys = {
      p256dh: privateKey.generateKeys("base64url"),
      auth: authSecret.toString("base64url"),
    };
    const browser = {
      status: 201,
      headers: {},
      requests: [],
      subscription: { endpoint: `${server.origin}/${browsers.length}`, keys },
      /** What was accepted, decrypted as the browser would. */
      received: () =>
        browser.requests
          .filter(({ status }) => status === 201)
          .map(({ body }) =>
            JSON.parse(
              ece.decrypt(body, {
                version: "aes128gcm",
                privateKey,
                authSecret,
              }),
            ),
          ),
    };
    browsers.push(browser);
    return browser;
  }
  return { ...server, strays, newBrowser };
}

/**
 * Answers as router/server.go does with `core.sync` on: 200 whatever Apple or Google said, failures in `logs` with the
 * token hidden, and a `counts` that includes topics and leaves out disabled platforms.
 * `error` is what Apple or Google says. `status` is a proxy's answer in its place, and 0 hangs.
 */
export async function mockRelay() {
  const relay = {
    status: 200,
    error: "",
    enabled: true,
    tries: 0,
    accepted: [],
    broadcasts: [],
  };
  const server = await listening(async (request, response) => {
    const { notifications } = await json(request);
    relay.tries += 1;
    if (relay.status !== 200)
      return relay.status && response.writeHead(relay.status).end();
    const answer = { success: "ok", counts: 0, logs: [] };
    for (const push of relay.enabled ? notifications : []) {
      const ios = push.platform === 1;
      const error = ios && !push.topic ? "MissingTopic" : relay.error;
      answer.counts += push.tokens.length + (push.topic ? 1 : 0);
      if (!ios && push.topic) relay.broadcasts.push(push);
      if (!error) relay.accepted.push(push);
      else
        answer.logs.push({
          notif_id: push.notif_id,
          type: "failed-push",
          platform: ios ? "ios" : "android",
          token: "*".repeat(push.tokens[0].length),
          message: push.message ?? "",
          error,
        });
    }
    response.end(JSON.stringify(answer));
  });
  return Object.assign(relay, server, { url: `${server.origin}/api/push` });
}
