import { memberListRoutes } from "@gym/contract";
import { exportMemberList } from "../service/memberList/exporting";
import {
  passwordsFor,
  previewImport,
  replaceLostPasswords,
  runImport,
  withPasswords,
} from "../service/memberList/importing";
import { countMembers, listMembers } from "../service/memberList/searching";
import { sendCsv } from "./csvReply";
import { endpoints } from "./routing";

export const memberListEndpoints = endpoints(memberListRoutes, {
  importMembers: async ({ scope, confirmed, body, query, request }) => {
    // Loaded on first use, because its encoding tables would slow every start.
    const { readMemberList } = await import("../service/memberList/reading");
    const list = await readMemberList(body, query, scope.locale);
    if (query.dryRun && !request.routeOptions.config.spec?.previews)
      return previewImport(scope, list, query);

    const passwords = await passwordsFor(list);
    const report = await confirmed(
      async (tx) => {
        const answer = await runImport(tx, list, query, passwords);
        return { facts: answer.facts, answer };
      },
      (tx, first) => replaceLostPasswords(tx, first, passwords),
    );
    return withPasswords(report, passwords);
  },
  exportMembers: async ({ scope, reply }) =>
    sendCsv(reply, "members.csv", await exportMemberList(scope)),
  members: ({ scope, query }) => listMembers(scope, query),
  memberCounts: ({ scope }) => countMembers(scope),
});
