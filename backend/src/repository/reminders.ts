import type { RemindedClass } from "@gym/contract";
import type { Sql } from "../db/engine";

export interface UnremindedPlace extends RemindedClass {
  memberId: string;
  sessionId: string;
  startsAt: string;
  bookedAt: string;
}

/** The lead times in use among members with a browser that gets pushes. */
export async function leadsOfSubscribers({ db }: Sql): Promise<number[]> {
  const rows = await db
    .selectFrom("deviceToken")
    .innerJoin("member", "member.id", "deviceToken.memberId")
    .select("reminderMinutes")
    .distinct()
    .where("p256dh", "is not", null)
    .where("reminderMinutes", ">", 0)
    .execute();
  return rows.map(({ reminderMinutes }) => reminderMinutes);
}

/** Places in classes that start in a span, held by subscribers with this lead time who have had no reminder of them. */
export function unremindedPlaces(
  { db }: Sql,
  leadMinutes: number,
  span: { today: string; after: string; until: string },
): Promise<UnremindedPlace[]> {
  return (
    db
      .selectFrom("classSession as class")
      .innerJoin("classType", "classType.id", "class.classTypeId")
      // SQLite keeps the order of a cross join, and would otherwise walk each member's whole history.
      .crossJoin("booking")
      .crossJoin("member")
      .whereRef("booking.sessionId", "=", "class.id")
      .whereRef("member.id", "=", "booking.memberId")
      .select([
        "booking.memberId",
        "booking.sessionId",
        "booking.createdAt as bookedAt",
        "classType.name",
        "class.startsAt",
        "class.localDate",
        "class.localTime",
        "class.room",
        "class.instructor",
      ])
      .where("class.localDate", ">=", span.today)
      .where("class.startsAt", ">", span.after)
      .where("class.startsAt", "<=", span.until)
      .where("booking.cancelledAt", "is", null)
      .where("member.reminderMinutes", "=", leadMinutes)
      .where(({ exists, selectFrom }) =>
        exists(
          selectFrom("deviceToken")
            .select("deviceToken.id")
            .whereRef("deviceToken.memberId", "=", "member.id")
            .where("p256dh", "is not", null),
        ),
      )
      .where(({ not, exists, selectFrom }) =>
        not(
          exists(
            selectFrom("sentReminder as sent")
              .select("sent.memberId")
              .whereRef("sent.startsAt", "=", "class.startsAt")
              .whereRef("sent.sessionId", "=", "class.id")
              .whereRef("sent.memberId", "=", "member.id"),
          ),
        ),
      )
      .execute()
  );
}

/** Whether the owner of a device still holds a place in a class that still starts then. */
export async function stillBooked(
  { db }: Sql,
  reminder: {
    deviceTokenId: string;
    sessionId: string | null;
    expiresAt: string | null;
  },
): Promise<boolean> {
  const place = await db
    .selectFrom("booking")
    .innerJoin("classSession", "classSession.id", "booking.sessionId")
    .innerJoin("deviceToken", "deviceToken.memberId", "booking.memberId")
    .select("booking.id")
    .where("deviceToken.id", "=", reminder.deviceTokenId)
    .where("booking.sessionId", "=", reminder.sessionId)
    .where("booking.cancelledAt", "is", null)
    .where("classSession.startsAt", "=", reminder.expiresAt)
    .executeTakeFirst();
  return !!place;
}

export async function forgetRemindersBefore(
  { db }: Sql,
  instant: string,
): Promise<void> {
  await db.deleteFrom("sentReminder").where("startsAt", "<", instant).execute();
}
