import { textToWording, type Migration } from "../steps";

export const notices: Migration = () => [
  textToWording("notice", "title"),
  textToWording("notice", "body"),
];
