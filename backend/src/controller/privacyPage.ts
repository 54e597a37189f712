// The privacy policy as a plain page that needs no script and no sign-in, for the app stores' listings.
import {
  currentLocale,
  firstKnownLanguage,
  inLocale,
  PRIVACY_TOPICS,
  t,
} from "@gym/contract";
import type { FastifyInstance } from "fastify";
import { escape } from "html-escaper";
import type { Store } from "../db/store";

const STYLE =
  "body{max-width:40rem;margin:0 auto;padding:2rem 1.25rem;font:1rem/1.5 system-ui,sans-serif}" +
  "h1{letter-spacing:-.03em}h2{margin:2rem 0 0;font-size:1.1rem}p{margin:.4rem 0}";

const POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; base-uri 'none'; form-action 'none'; frame-ancestors 'none'";

const tag = (name: string, text: string): string =>
  `<${name}>${escape(text)}</${name}>`;

function privacyHtml(gym: string): string {
  const title = t("privacy.pageTitle", { gym });
  return [
    `<!doctype html><html lang="${currentLocale().language}"><meta charset="utf-8">`,
    `<meta name="viewport" content="width=device-width, initial-scale=1">`,
    `<meta name="color-scheme" content="light dark">`,
    `${tag("title", title)}<style>${STYLE}</style><main>`,
    tag("h1", title),
    tag("p", t("privacy.intro", { gym })),
    ...PRIVACY_TOPICS.flatMap((topic) => [
      tag("h2", t(`privacy.${topic}.what`)),
      tag("p", t(`privacy.${topic}.detail`)),
      tag("p", t(`privacy.${topic}.kept`)),
    ]),
    `<h2 id="deletion">${escape(t("privacy.rightsTitle"))}</h2>`,
    tag("p", t("privacy.rights")),
    `<p><a href="/app/">${escape(t("privacy.openApp"))}</a></p></main></html>`,
  ].join("\n");
}

export function servePrivacyPage(app: FastifyInstance, store: Store): void {
  app.get(
    "/privacy",
    { config: { open: true }, schema: { hide: true } },
    async ({ headers }, reply) => {
      const { gym } = await store.read();
      const asked = headers["accept-language"]?.split(",") ?? [];
      const language = firstKnownLanguage(asked) ?? gym.language;
      return reply
        .type("text/html; charset=utf-8")
        .header("content-security-policy", POLICY)
        .send(inLocale({ ...gym, language }, () => privacyHtml(gym.name)));
    },
  );
}
