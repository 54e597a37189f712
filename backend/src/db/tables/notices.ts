import type { AppPlatform, NoticeType } from "@gym/contract";
import type { Generated } from "kysely";
import type { StoredWording } from "../columns";
import type { Signals } from "./signals";

export interface NoticesTables {
  notice: {
    seq: Generated<number>;
    id: string;
    memberId: string;
    type: NoticeType;
    title: StoredWording;
    body: StoredWording;
    sessionId: string | null;
    requestId: string | null;
    creditId: string | null;
    at: string;
  };
  deviceToken: {
    id: string;
    memberId: string;
    signInId: string;
    token: string;
    platform: AppPlatform;
    updatedAt: string;
  };
  pushJob: {
    id: string;
    noticeId: string;
    deviceTokenId: string;
    attempts: number;
    dueAt: string;
  };
}

export const noticesTables: Signals<NoticesTables> = {
  notice: { topic: "notices", member: "memberId" },
  deviceToken: { topic: "devices", member: "memberId" },
  pushJob: null,
};
