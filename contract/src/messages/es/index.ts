import { desk } from "./desk";
import { everyone } from "./everyone";

export const es = { ...everyone, ...desk };
