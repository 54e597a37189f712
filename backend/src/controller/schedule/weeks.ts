import { can, weekRoutes } from "@gym/contract";
import { readOutlook } from "../../service/schedule/outlook";
import { publishAsShown } from "../../service/schedule/publishing";
import { createWeek, dropWeek, listWeeks } from "../../service/schedule/weeks";
import { endpoints } from "../routing";

export const weekEndpoints = endpoints(weekRoutes, {
  weeks: ({ scope, caller, query }) =>
    listWeeks(
      scope,
      can(caller.role, "planClasses") && query.include === "drafts"
        ? "all"
        : "published",
    ),
  outlook: ({ scope }) => readOutlook(scope),
  createWeek: ({ write, body }) => write((tx) => createWeek(tx, body)),
  dropWeek: ({ confirmed, params }) =>
    confirmed(async (tx) => ({
      facts: { classes: await dropWeek(tx, params.id) },
      answer: {},
    })),
  // The real thing, undone, so that the preview cannot differ from it.
  publishPreview: async ({ resources, scope, params }) => {
    const { facts } = await resources.store.rehearse((tx) =>
      publishAsShown({ ...tx, locale: scope.locale }, params.id),
    );
    return { items: facts.enrolments };
  },
  publish: ({ confirmed, params }) =>
    confirmed((tx) => publishAsShown(tx, params.id)),
});
