import { scheduleRoutes } from "@gym/contract";
import {
  addClass,
  cancelClass,
  changeClass,
  dropClass,
} from "../service/schedule/classes";
import {
  changeClassType,
  createClassType,
  createWeek,
  dropTemplateClass,
  dropWeek,
  listClassTypes,
  listTemplate,
  listWeeks,
  saveTemplateClass,
} from "../service/schedule/planning";
import { publishWeek } from "../service/schedule/publishing";
import { endpoints } from "./routing";

export const scheduleEndpoints = endpoints(scheduleRoutes, {
  weeks: ({ scope, caller, query }) =>
    listWeeks(scope, caller.role === "staff" && query.include === "drafts"),
  classTypes: ({ scope }) => listClassTypes(scope),
  createClassType: ({ write, body }) =>
    write((tx) => createClassType(tx, body)),
  changeClassType: ({ write, params, body }) =>
    write((tx) => changeClassType(tx, params.id, body)),
  template: ({ scope }) => listTemplate(scope),
  addTemplateClass: ({ write, body }) =>
    write((tx) => saveTemplateClass(tx, body)),
  changeTemplateClass: ({ write, params, body }) =>
    write((tx) => saveTemplateClass(tx, body, params.id)),
  dropTemplateClass: ({ perform, params }) =>
    perform((tx) => dropTemplateClass(tx, params.id)),
  createWeek: ({ write, body }) => write((tx) => createWeek(tx, body)),
  dropWeek: ({ perform, params }) => perform((tx) => dropWeek(tx, params.id)),
  // The real thing, undone, so that the preview cannot differ from it.
  publishPreview: async ({ resources, params }) => {
    const { enrolments } = await resources.store.rehearse((tx) =>
      publishWeek(tx, params.id),
    );
    return { items: enrolments };
  },
  publish: ({ write, params }) =>
    write(async (tx) => {
      const { week, enrolments } = await publishWeek(tx, params.id);
      const count = (wanted: string): number =>
        enrolments.filter(({ outcome }) => outcome === wanted).length;
      return {
        ...week,
        enrolled: count("enrolled"),
        waitlisted: count("waitlisted"),
      };
    }),
  addClass: ({ write, params, body }) =>
    write((tx) => addClass(tx, params.id, body)),
  changeClass: ({ write, params, body }) =>
    write((tx) => changeClass(tx, params.id, body)),
  cancelClass: ({ write, params, body }) =>
    write((tx) => cancelClass(tx, params.id, body.changeNote)),
  dropClass: ({ perform, params }) => perform((tx) => dropClass(tx, params.id)),
});
