export * from "../requests/credits";
