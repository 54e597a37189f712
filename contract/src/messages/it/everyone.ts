import { access } from "./access";
import { booking } from "./booking";
import { common } from "./common";
import { dates } from "./dates";
import { membership } from "./membership";
import { notices } from "./notices";
import { releases } from "./releases";
import { requests } from "./requests";

export const everyone = {
  ...access,
  ...booking,
  ...common,
  ...dates,
  ...membership,
  ...notices,
  ...releases,
  ...requests,
};
