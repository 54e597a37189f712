import { noticeRoutes } from "@gym/contract";
import { claimPushToken, listNotices } from "../service/notices/notices";
import { endpoints } from "./routing";

export const noticeEndpoints = endpoints(noticeRoutes, {
  notices: ({ scope, caller, query }) =>
    listNotices(scope, caller.memberId, query),
  stream: async ({ resources, caller, reply }) => {
    const response = reply.hijack().raw;
    response.writeHead(200, {
      "content-type": "text/event-stream",
      "cache-control": "no-store, no-transform",
      // Or nginx holds events back.
      "x-accel-buffering": "no",
      connection: "close",
    });
    const remove = resources.hub.add({
      caller,
      send: (topic) => response.write(topic ? `data: ${topic}\n\n` : ":\n\n"),
      close: () => response.end(),
    });
    response.on("close", remove);
    return reply;
  },
  registerPushToken: ({ write, caller, body }) =>
    write((tx) => claimPushToken(tx, caller, body)),
});
