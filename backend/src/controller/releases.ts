import { releaseRoutes } from "@gym/contract";
import {
  amendRelease,
  announceRelease,
  restoreRelease,
  withdrawRelease,
} from "../service/releases/announcing";
import { reportOnReleases } from "../service/releases/releaseReport";
import { currentRelease } from "../service/releases/releases";
import { servedRelease } from "../service/releases/webBuild";
import { clientOf } from "./gate";
import { endpoints } from "./routing";

export const releaseEndpoints = endpoints(releaseRoutes, {
  appVersion: ({ scope, resources, query, request }) => {
    const platform = query.platform ?? clientOf(request).platform ?? "ios";
    return platform === "web"
      ? servedRelease(resources.webDir)
      : currentRelease(scope, platform);
  },
  releaseReport: ({ scope, params }) =>
    reportOnReleases(scope, params.platform),
  setRelease: ({ confirmed, params, body }) =>
    confirmed((tx) => announceRelease(tx, params.platform, body)),
  amendRelease: ({ confirmed, params, body }) =>
    confirmed((tx) => amendRelease(tx, params.platform, body)),
  restoreRelease: ({ confirmed, params, body }) =>
    confirmed((tx) => restoreRelease(tx, params.platform, body.seq)),
  withdrawRelease: ({ confirmed, params }) =>
    confirmed((tx) => withdrawRelease(tx, params.platform)),
});
