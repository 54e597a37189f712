import { expect, test } from "./support/fixtures";
import { tour } from "./support/tour";

test("the device's language comes before sign-in, then the gym's, then the person's own", async ({
  demo,
  open,
}) => {
  const member = await demo.desk.member();
  const gymClass = await demo.desk.gymClass();
  const app = await open(demo, undefined, { locale: "it-CH" });
  await app.sees("Chiedi l'accesso in reception");
  await app.signIn(member);
  await app.sees("Wednesday 3");

  await demo.desk.patch("/settings", { language: "es", clock: 12 });
  await app.sees("miércoles 3");
  await expect(app.card(gymClass)).toContainText(/6:00\spm/);
  await expect(app.page.locator("html")).toHaveAttribute("lang", "es");

  await app.tab("Perfil");
  await app.tap(/^Idioma/);
  await app.tap("Italiano");
  await app.sees("Lingua");
  await app.tab("Orario");
  await app.sees("mercoledì 3");
  await app.keptForOffline(gymClass);
  await app.page.context().setOffline(true);
  await app.page.reload();
  await app.sees("mercoledì 3");
});

test("what is being typed lasts through a change of language or clock", async ({
  demo,
  open,
}) => {
  await demo.desk.patch("/settings", { language: "es", clock: 12 });
  let answer;
  const held = new Promise((resolve) => (answer = resolve));
  const app = await open(demo, undefined, {
    locale: "de-DE",
    before: (page) =>
      page.route(`${demo.url}/gym`, (route) =>
        held.then(() => route.continue()),
      ),
  });
  await app.fill("E-mail", "maya@example.com");
  await app.fill("Password", "half typed");
  answer();
  await expect(app.field("Contraseña")).toHaveValue("half typed");
  await expect(app.field("Contraseña")).toBeFocused();

  const { id } = await demo.desk.member();
  await demo.desk.patch("/settings", { language: "en" });
  const desk = await open(demo, demo.desk);
  await desk.goto(`member/${id}/recovery`);
  const note = desk.top.getByRole("textbox");
  await note.fill("Knee");
  await demo.desk.patch("/settings", { language: "it", clock: 24 });
  await expect(desk.page.locator("html")).toHaveAttribute("lang", "it");
  await expect(desk.button("Indietro")).toBeVisible();
  await expect(note).toHaveValue("Knee");
});

/** Swaps every letter of every message for a Cyrillic one, so that a Latin word on screen came from somewhere else. */
function pseudoTranslated(script) {
  const swap = (letter) =>
    String.fromCharCode(0x430 + (letter.charCodeAt(0) % 32));
  return script.replace(
    /((["'])\w+\.[\w.]+\2:)((["'`])(?:\\.|(?!\4).)*\4)/g,
    (_, key, _quote, text) =>
      key +
      text.replace(/\{\{.*?\}\}|\\(?:u\w{4}|x\w\w|.)|[a-z]/gi, (part) =>
        part.length > 1 ? part : swap(part),
      ),
  );
}

function wordsOnScreen() {
  const spoken = [...document.querySelectorAll("[aria-label], [placeholder]")]
    .filter((element) => element.checkVisibility())
    .map(
      (element) =>
        `${element.ariaLabel ?? ""} ${element.getAttribute("placeholder") ?? ""}`,
    );
  return (
    [document.body.innerText, ...spoken]
      .join(" ")
      .toLowerCase()
      .match(/[a-z]{3,}/g) ?? []
  );
}

const valuesIn = (data) =>
  data && typeof data === "object"
    ? Object.values(data).map(valuesIn).join(" ")
    : String(data);

/** Names that are the same in every language, and what the test's own device is called. */
const UNTRANSLATED =
  "english español italiano ios android https http apps apple com app localhost linux auckland pacific example";

test("no text on any screen bypasses the catalogue", async ({
  sample,
  open,
}) => {
  test.slow();
  await sample.desk.patch("/settings", { language: "es" });
  // What people typed, and what the server worded in Spanish.
  let fromServer = UNTRANSLATED;
  const pages = [];
  const before = async (page) => {
    pages.push(page);
    await page.route(/\/(everyone|desk)-\w+\.js$/, async (route) => {
      const response = await route.fetch();
      const script = await response.text();
      await route.fulfill({
        contentType: "text/javascript",
        body: pseudoTranslated(script),
      });
    });
    const isCall = ({ pathname }) => !/^\/(app\/|me\/stream)/.test(pathname);
    await page.route(isCall, async (route) => {
      const response = await route.fetch();
      const values = valuesIn(await response.json());
      fromServer += ` ${values.toLowerCase()}`;
      await route.fulfill({ response });
    });
  };
  await tour(
    sample,
    open,
    { before, locale: "es-ES", serviceWorkers: "block" },
    async ({ page }, name) => {
      expect(await page.evaluate(() => document.body.innerText), name).toMatch(
        /[а-я]/i,
      );
      const words = await page.evaluate(wordsOnScreen);
      const known = new Set(fromServer.match(/[a-z]{3,}/g));
      const bypassing = words.filter((word) => !known.has(word));
      expect.soft([...new Set(bypassing)], name).toEqual([]);
    },
  );
  for (const page of pages) await page.unrouteAll({ behavior: "ignoreErrors" });
});
