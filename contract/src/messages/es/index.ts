import { access } from "./access";
import { booking } from "./booking";
import { common } from "./common";
import { dates } from "./dates";
import { insights } from "./insights";
import { members } from "./members";
import { membership } from "./membership";
import { notices } from "./notices";
import { planning } from "./planning";
import { releases } from "./releases";
import { requests } from "./requests";
import { roster } from "./roster";
import { server } from "./server";

export const es = {
  ...access,
  ...booking,
  ...common,
  ...dates,
  ...insights,
  ...members,
  ...membership,
  ...notices,
  ...planning,
  ...releases,
  ...requests,
  ...roster,
  ...server,
};
