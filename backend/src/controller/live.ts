import { liveRoutes, type LiveUpdate } from "@gym/contract";
import { endpoints } from "./routing";

/** A reader this far behind has stopped reading, and would only use up memory. */
const MAX_UNSENT_BYTES = 256 * 1024;

function eventsFor(update: LiveUpdate | undefined): string {
  if (!update) return ":\n\n";
  if (update.opened) return `id: ${update.seq}\ndata: ready\n\n`;
  const alert = update.topics?.includes("notices") ? "data: notices\n\n" : "";
  return `${alert}data: ${JSON.stringify(update)}\n\n`;
}

export const liveEndpoints = endpoints(liveRoutes, {
  stream: async ({ resources, caller, reply }) => {
    const response = reply.raw;
    const remove = resources.hub.add(caller.memberId, () => {
      reply.hijack();
      response.writeHead(200, {
        "content-type": "text/event-stream",
        "cache-control": "no-store, no-transform",
        // Or nginx holds events back.
        "x-accel-buffering": "no",
        connection: "close",
      });
      return {
        caller,
        send: (update) => {
          if (response.writableEnded) return;
          if (response.writableLength > MAX_UNSENT_BYTES) response.destroy();
          else response.write(eventsFor(update));
        },
        close: () => response.end(),
      };
    });
    // The caller may have gone while the gate was reading.
    if (response.destroyed || !response.socket?.writable) remove();
    else response.on("close", remove);
    return reply;
  },
});
