import { dictionary } from "@zxcvbn-ts/language-common";

/** All in lower case. In a file of its own, so that the list loads on first use and not at every start. */
export const COMMON_PASSWORDS = new Set(dictionary["passwords-common"]);
