import { z } from "zod";
import { openEnum } from "../fields";

export const creditSchema = z.object({
  id: z.string(),
  periodLabel: z.string(),
  validFrom: z.string(),
  expiresOn: z.string(),
  status: openEnum(["available", "used", "expired", "revoked"], "expired"),
  originBookingId: z.string().nullable(),
  requestId: z.string().nullable(),
  /** The class whose late cancel earned it. Null for a recovery. */
  missed: z.object({ name: z.string(), localDate: z.string() }).nullable(),
});
export type Credit = z.infer<typeof creditSchema>;
