import { chunksOf } from "@gym/contract";
import type { Sql } from "../db/engine";
import type { Row } from "../db/tables";
import { ROWS_A_STATEMENT } from "./notices";

export type PushableDevice = Pick<
  Row<"deviceToken">,
  "id" | "memberId" | "signInId"
> &
  Pick<Row<"signIn">, "platform" | "createdAt" | "lastUsedAt"> &
  Pick<Row<"member">, "role">;

/** Browsers that have subscribed, and phones where there is a relay, each with the age of its sign-in. */
export async function pushableDevices(
  { db }: Sql,
  memberIds: string[],
  relaying: boolean,
): Promise<PushableDevice[]> {
  const devices = [];
  for (const chunk of chunksOf(memberIds, ROWS_A_STATEMENT)) {
    const found = await db
      .selectFrom("deviceToken")
      .innerJoin("signIn", "signIn.id", "signInId")
      .innerJoin("member", "member.id", "deviceToken.memberId")
      .select(["deviceToken.id", "deviceToken.memberId", "signInId", "role"])
      .select(["signIn.platform", "signIn.createdAt", "lastUsedAt"])
      .where("deviceToken.memberId", "in", chunk)
      .where((eb) => {
        const subscribed = eb("p256dh", "is not", null);
        return relaying
          ? subscribed.or("deviceToken.platform", "<>", "web")
          : subscribed;
      })
      .execute();
    devices.push(...found);
  }
  return devices;
}

export function devicesWithTokenOrSignIn(
  { db }: Sql,
  token: string,
  signInId: string,
): Promise<Row<"deviceToken">[]> {
  return db
    .selectFrom("deviceToken")
    .selectAll()
    .where((eb) => eb("token", "=", token).or("signInId", "=", signInId))
    .execute();
}

export async function deleteDeviceOf(
  { db }: Sql,
  signInId: string,
): Promise<void> {
  await db.deleteFrom("deviceToken").where("signInId", "=", signInId).execute();
}

export function findPushKeys({ db }: Sql): Promise<Row<"pushKey"> | undefined> {
  return db.selectFrom("pushKey").selectAll().executeTakeFirst();
}
