import { create } from "axios";
import { installedApp } from "../device/installedApp";

export const APP_HEADERS: Record<string, string> = {
  "X-App-Platform": installedApp.platform,
  ...(installedApp.version && { "X-App-Version": installedApp.version }),
};

export const http = create({
  baseURL: installedApp.serverUrl,
  timeout: 15_000,
  headers: APP_HEADERS,
  transitional: { clarifyTimeoutError: true },
});
