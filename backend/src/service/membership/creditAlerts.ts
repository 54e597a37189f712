export * from "../requests/creditAlerts";
