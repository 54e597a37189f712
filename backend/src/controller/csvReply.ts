import type { FastifyReply } from "fastify";
import type { Readable } from "node:stream";

export function sendCsv(
  reply: FastifyReply,
  fileName: string,
  content: string | Readable,
): FastifyReply {
  return reply
    .type("text/csv; charset=utf-8")
    .header("content-disposition", `attachment; filename="${fileName}"`)
    .send(content);
}
