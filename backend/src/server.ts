import { Cron } from "croner";
import type { FastifyInstance } from "fastify";
import type { Environment } from "./config/environment";
import {
  addRoutes,
  createHttpServer,
  type HttpOptions,
} from "./controller/app";
import type { Store } from "./db/store";
import { startLiveHub } from "./service/live/liveHub";
import { startPushSender } from "./service/notices/pushSender";

export interface ServerOptions {
  store: Store;
  environment: Environment;
  webDir: string;
  logTo?: HttpOptions["logTo"];
  /** Runs before the routes are added. */
  extend?: (app: FastifyInstance) => void;
  /** Runs at the start, and then every minute. */
  timedJob: () => Promise<void>;
}

export interface RunningServer {
  url: string;
  /** Finishes the requests in hand, then closes the store. */
  stop: () => Promise<void>;
}

function listenFailure(
  error: NodeJS.ErrnoException,
  { HOST, PORT }: ServerOptions["environment"],
): Error {
  const cause =
    error.code === "EADDRINUSE" ? "the port is already in use" : error.message;
  return new Error(
    `Cannot listen on ${HOST}:${PORT}: ${cause}. Set PORT or HOST to another`,
  );
}

/** Starts the HTTP server and what runs beside it: the live hub, the push relay and the timed job. */
export async function startServer({
  store,
  environment,
  webDir,
  logTo = process.stderr,
  extend,
  timedJob,
}: ServerOptions): Promise<RunningServer> {
  const app = createHttpServer({
    trustedProxies: environment.TRUST_PROXY,
    logTo,
  });
  const logFailure = (task: string) => (err: unknown) =>
    app.log.error({ err }, `${task} failed`);

  const hub = await startLiveHub(store, logFailure("live stream"));
  app.decorate("webPushOrigins", environment.WEB_PUSH_ORIGINS);
  const pushes = startPushSender(store, environment, logFailure("push"));
  let upkeep: Promise<void> | undefined;
  const keepUp = (): Promise<void> =>
    (upkeep = timedJob().catch(logFailure("timed job")));
  const job = new Cron("* * * * *", { protect: true }, keepUp);

  app.addHook("preClose", hub.stop);
  const stop = async (): Promise<void> => {
    job.stop();
    await Promise.all([app.close(), pushes.stop(), upkeep]);
    await store.close();
  };

  extend?.(app);
  await addRoutes(app, { store, hub, webDir });
  await app
    .listen({ host: environment.HOST, port: environment.PORT, backlog: 2048 })
    .catch(async (error: Error) => {
      await stop();
      throw listenFailure(error, environment);
    });
  void keepUp();
  return { url: app.listeningOrigin, stop };
}
