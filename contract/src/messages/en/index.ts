import { desk } from "./desk";
import { everyone } from "./everyone";

export const en = { ...everyone, ...desk };
