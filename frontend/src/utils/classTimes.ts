import type { GymClass } from "@gym/contract";

export const hasStarted = (gymClass: GymClass, nowMs: number): boolean =>
  Date.parse(gymClass.startsAt) <= nowMs;

export const hasEnded = (gymClass: GymClass, nowMs: number): boolean =>
  Date.parse(gymClass.endsAt) <= nowMs;
