import { memberListRoutes } from "@gym/contract";
import { exportMemberList } from "../service/memberList/exporting";
import {
  openJob,
  planImport,
  readJob,
  reopenJob,
  runImport,
} from "../service/memberList/importing";
import { listMembers } from "../service/memberList/searching";
import { endpoints } from "./routing";

export const memberListEndpoints = endpoints(memberListRoutes, {
  importMembers: async ({
    resources: { store },
    scope,
    caller,
    write,
    body,
    query,
    reply,
  }) => {
    // Loaded on first use, because its encoding tables would slow every start.
    const { readMemberList } = await import("../service/memberList/reading");
    const people = readMemberList(body, query.dateOrder || undefined);
    if (query.dryRun)
      return {
        rows: await planImport(scope, people, () => query.reissue),
        job: null,
      };

    const job = await write(openJob, reopenJob);
    const plan = await planImport(
      await store.read(),
      people,
      (importId) => query.reissue || importId === job.id,
    );
    const answer = await runImport(store, caller.memberId, job, plan, (err) =>
      reply.log.error({ err }, "import failed"),
    );
    if (answer.job?.status === "running") reply.code(202);
    return answer;
  },
  importJob: ({ scope, params }) => readJob(scope, params.id),
  exportMembers: async ({ scope, reply }) => {
    const csv = await exportMemberList(scope);
    return reply
      .type("text/csv; charset=utf-8")
      .header("content-disposition", 'attachment; filename="members.csv"')
      .send(csv);
  },
  members: ({ scope, query }) => listMembers(scope, query),
});
