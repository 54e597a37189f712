import { inLocale, t } from "@gym/contract";
import type { Row } from "../../db/tables";

const SCREEN_COLOR = "#fafafa";

/** What a browser needs to put the web app on a home screen, under the gym's own name. */
export function webManifest(gym: Row<"gym">): object {
  const icons = ["any", "maskable"].flatMap((purpose) =>
    [192, 512].map((size) => ({
      src: `/app/icon-${size}.png`,
      sizes: `${size}x${size}`,
      type: "image/png",
      purpose,
    })),
  );
  return {
    id: "/app/",
    name: gym.name,
    short_name: gym.name,
    description: inLocale(gym, () => t("notices.appDescription", gym)),
    lang: gym.language,
    start_url: "/app/",
    scope: "/app/",
    display: "standalone",
    background_color: SCREEN_COLOR,
    theme_color: SCREEN_COLOR,
    icons,
  };
}
