import { noticeRoutes } from "@gym/contract";
import { markSeen } from "../repository/notices";
import { deleteDeviceOf } from "../repository/pushDevices";
import {
  checkedDevice,
  claimDevice,
  queueTest,
} from "../service/notices/devices";
import { listNotices } from "../service/notices/notices";
import { pushKeys } from "../service/notices/webPush";
import { endpoints } from "./routing";

declare module "fastify" {
  interface FastifyInstance {
    /** The push services that this server allows beside the browsers' own. */
    webPushOrigins: string[];
  }
}

export const noticeEndpoints = endpoints(noticeRoutes, {
  notices: ({ scope, caller, query }) => listNotices(scope, caller, query),
  markNoticesSeen: ({ write, caller, body }) =>
    write(async (tx) => ({
      ids: await markSeen(tx, caller.memberId, body.ids),
    })),
  pushKey: async ({ resources }) => ({
    publicKey: (await pushKeys(resources.store)).publicKey,
  }),
  registerPushToken: ({ write, caller, body, request }) => {
    const device = checkedDevice(body, {
      site: request.headers.origin,
      extraOrigins: request.server.webPushOrigins,
    });
    return write((tx) => claimDevice(tx, caller, device));
  },
  removePushToken: ({ perform, caller }) =>
    perform((tx) => deleteDeviceOf(tx, caller.signInId)),
  sendTestAlert: ({ write, caller }) => write((tx) => queueTest(tx, caller)),
});
