import { announcementRoutes } from "./announcements";
import { classRoutes } from "./classes";
import { closureRoutes } from "./closures";
import { substitutionRoutes } from "./substitutions";
import { templateRoutes } from "./template";
import { weekRoutes } from "./weeks";

export * from "./announcements";
export * from "./classes";
export * from "./closures";
export * from "./substitutions";
export * from "./template";
export * from "./weeks";

export const scheduleRoutes = {
  ...announcementRoutes,
  ...classRoutes,
  ...closureRoutes,
  ...substitutionRoutes,
  ...templateRoutes,
  ...weekRoutes,
};
