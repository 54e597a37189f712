import { releaseRoutes } from "@gym/contract";
import {
  announceRelease,
  currentRelease,
  NO_RELEASE,
  reportOnReleases,
  restoreRelease,
} from "../service/releases/releases";
import { clientOf } from "./gate";
import { endpoints } from "./routing";
import { servedWebVersion } from "./webApp";

export const releaseEndpoints = endpoints(releaseRoutes, {
  appVersion: async ({ scope, resources, query, request }) => {
    const platform = query.platform ?? clientOf(request).platform ?? "ios";
    if (platform !== "web") return currentRelease(scope, platform);
    return { ...NO_RELEASE, latest: await servedWebVersion(resources.webDir) };
  },
  releaseReport: ({ scope, params }) =>
    reportOnReleases(scope, params.platform),
  setRelease: ({ write, params, body }) =>
    write((tx) => announceRelease(tx, params.platform, body)),
  restoreRelease: ({ write, params }) =>
    write((tx) => restoreRelease(tx, params.platform)),
});
