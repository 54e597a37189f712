import {
  announcementRoutes,
  classRoutes,
  closureRoutes,
  substitutionRoutes,
} from "@gym/contract";
import {
  announce,
  listAnnouncements,
  withdrawAnnouncement,
} from "../../service/schedule/announcements";
import {
  addClass,
  cancelClass,
  changeClass,
  dropClass,
} from "../../service/schedule/classes";
import { closeDates, listClosures } from "../../service/schedule/closures";
import { endClosure, reopenDates } from "../../service/schedule/reopening";
import {
  endSubstitution,
  listSubstitutions,
  replaceInstructor,
} from "../../service/schedule/substitutions";
import { endpoints } from "../routing";
import { templateEndpoints } from "./template";
import { weekEndpoints } from "./weeks";

export const scheduleEndpoints = [
  ...templateEndpoints,
  ...weekEndpoints,
  ...endpoints(classRoutes, {
    addClass: ({ write, params, body }) =>
      write((tx) => addClass(tx, params.id, body)),
    changeClass: ({ confirmed, params, body }) =>
      confirmed((tx) => changeClass(tx, params.id, body)),
    cancelClass: ({ confirmed, params, body }) =>
      confirmed((tx) => cancelClass(tx, params.id, body.changeNote)),
    dropClass: ({ perform, params }) =>
      perform((tx) => dropClass(tx, params.id)),
  }),
  ...endpoints(closureRoutes, {
    closures: ({ scope }) => listClosures(scope),
    closeDates: ({ confirmed, body }) =>
      confirmed((tx) => closeDates(tx, body)),
    endClosure: ({ confirmed, params, body }) =>
      confirmed(async (tx) => ({
        facts: await endClosure(tx, params.id, body.reopensOn),
        answer: {},
      })),
    reopenDates: ({ confirmed, params }) =>
      confirmed(async (tx) => ({
        facts: await reopenDates(tx, params.id),
        answer: {},
      })),
  }),
  ...endpoints(substitutionRoutes, {
    substitutions: ({ scope }) => listSubstitutions(scope),
    replaceInstructor: ({ confirmed, body }) =>
      confirmed((tx) => replaceInstructor(tx, body)),
    endSubstitution: ({ perform, params }) =>
      perform((tx) => endSubstitution(tx, params.id)),
  }),
  ...endpoints(announcementRoutes, {
    announcements: ({ scope }) => listAnnouncements(scope),
    announce: ({ confirmed, body }) => confirmed((tx) => announce(tx, body)),
    withdrawAnnouncement: ({ perform, params }) =>
      perform((tx) => withdrawAnnouncement(tx, params.id)),
  }),
];
