import { insights } from "./insights";
import { members } from "./members";
import { planning } from "./planning";
import { roster } from "./roster";
import { server } from "./server";

export const desk = {
  ...insights,
  ...members,
  ...planning,
  ...roster,
  ...server,
};
