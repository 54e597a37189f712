// The member's side of a request.
import { z } from "zod";
import { byId, day, id, listOf, nothing, pageQuery } from "../../fields";
import { defineRoutes } from "../../route";
import { REQUEST_STATUSES } from "../../rules/recovery";
import { myClassSchema } from "../bookings";
import { planMonths } from "../memberships";
import { classSchema } from "../schedule";
import {
  dayRange,
  missedClassSchema,
  note,
  recoverySchema,
  renewalSchema,
} from "./fields";

export const recoveryInput = z.object({
  fromDate: day,
  toDate: day,
  note: note.default(""),
  sessionId: id.nullish(),
  missedBookingId: id.nullish(),
});

export const askingRoutes = defineRoutes({
  askRecovery: {
    method: "POST",
    url: "/recovery-requests",
    access: "holdPlaces",
    summary: "Ask for a recovery session",
    body: recoveryInput,
    reply: recoverySchema,
  },
  myRecoveries: {
    method: "GET",
    url: "/recovery-requests",
    access: "ownAccount",
    follows: ["requests", "balance", "bookings", "classes"],
    summary: "The caller's recovery requests, newest first",
    query: pageQuery,
    reply: listOf(recoverySchema),
  },
  myRecovery: {
    method: "GET",
    url: "/recovery-requests/:id",
    access: "ownAccount",
    follows: ["requests", "balance", "bookings", "classes"],
    summary: "One of the caller's recovery requests",
    params: byId,
    reply: recoverySchema,
  },
  recoveryChoices: {
    method: "GET",
    url: "/me/recovery-choices",
    access: "holdPlaces",
    follows: ["requests", "bookings", "classes", "weeks"],
    summary:
      "The classes that the caller can name in a request: coming ones in these days, and missed ones",
    query: dayRange,
    reply: z.object({
      classes: z.array(classSchema),
      misses: z.array(missedClassSchema),
    }),
  },
  markRequestSeen: {
    method: "PUT",
    url: "/me/requests/:id/seen",
    access: "holdPlaces",
    whenOutdated: true,
    summary:
      "Record that the caller has seen a request of theirs in this status",
    params: byId,
    body: z.object({ status: z.enum(REQUEST_STATUSES) }),
    reply: nothing,
  },
  withdrawRecovery: {
    method: "DELETE",
    url: "/recovery-requests/:id",
    access: "holdPlaces",
    summary: "Withdraw a pending request",
    params: byId,
    reply: recoverySchema,
  },
  askRenewal: {
    method: "POST",
    url: "/renewal-requests",
    access: "holdPlaces",
    summary: "Ask for a renewal. Payment happens at the gym",
    body: z.object({ months: planMonths }),
    reply: renewalSchema,
  },
  myRenewals: {
    method: "GET",
    url: "/renewal-requests",
    access: "ownAccount",
    follows: ["requests"],
    summary: "The caller's renewal requests, newest first",
    query: pageQuery,
    reply: listOf(renewalSchema),
  },
  withdrawRenewal: {
    method: "DELETE",
    url: "/renewal-requests/:id",
    access: "holdPlaces",
    summary: "Withdraw a pending request",
    params: byId,
    reply: renewalSchema,
  },
  creditClasses: {
    method: "GET",
    url: "/me/credits/:id/sessions",
    access: "ownAccount",
    follows: ["balance", "bookings", "classes", "weeks"],
    summary: "The coming classes that a credit can pay for",
    params: byId,
    reply: listOf(myClassSchema).extend({
      awaitsPublishing: z.boolean(),
      /** Why the membership allows a class on none of the credit's days. */
      obstacle: z.object({ code: z.string(), message: z.string() }).nullable(),
    }),
  },
});
