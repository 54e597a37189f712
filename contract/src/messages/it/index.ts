import { desk } from "./desk";
import { everyone } from "./everyone";

export const it = { ...everyone, ...desk };
