import type { Migration } from "../steps";
import { access } from "./access";
import { booking } from "./booking";
import { gym } from "./gym";
import { live } from "./live";
import { members } from "./members";
import { membership } from "./membership";
import { notices } from "./notices";
import { planning } from "./planning";
import { releases } from "./releases";
import { requests } from "./requests";
import { server } from "./server";

export const secondRelease: Migration = (serial) =>
  [
    live,
    gym,
    access,
    membership,
    planning,
    requests,
    booking,
    notices,
    releases,
    members,
    server,
  ].flatMap((subject) => subject(serial));
