import { expect } from "@playwright/test";

/** One person's window, in the words that they would use. Screens under the top one are hidden, and never match. */
export class App {
  constructor(page, url) {
    Object.assign(this, { page, url, calls: new Set(), lastCallAt: 0 });
    const note = (change) => (request) => {
      if (request.url().endsWith("/me/stream")) return;
      this.calls[change](request);
      this.lastCallAt = Date.now();
    };
    page.on("request", note("add"));
    page
      .on("requestfinished", note("delete"))
      .on("requestfailed", note("delete"));
    page.on("domcontentloaded", () => this.calls.clear());
  }

  /** Waits until the app has stopped calling the server, for a check that it did nothing more. */
  async quiet(forMs = 600) {
    const since = Date.now();
    const busyWith = () =>
      Date.now() - Math.max(this.lastCallAt, since) > forMs
        ? [...this.calls].map((request) => request.url())
        : "a recent call";
    await expect.poll(busyWith, { intervals: [50] }).toEqual([]);
  }

  /** The open sheet, or else the page. */
  get top() {
    return this.page.locator(
      '[role="dialog"], body:not(:has([role="dialog"]))',
    );
  }

  goto = (path = "") => this.page.goto(`${this.url}/app/${path}`);
  button = (name, within = this.top) =>
    within.getByRole("button", { name, exact: typeof name === "string" });
  field = (name) => this.top.getByRole("textbox", { name, exact: true });
  text = (text) => this.top.getByText(text).filter({ visible: true }).first();
  part = (testId) => this.page.getByTestId(testId).filter({ visible: true });
  card = ({ name, localDate, localTime }) =>
    this.part(`${name} ${localDate} ${localTime}`);

  tap = (name, within) => this.button(name, within).click();
  choose = (name) =>
    this.top
      .getByRole("radio", { name, exact: typeof name === "string" })
      .click();
  tab = (name) => this.page.getByRole("tab", { name }).click();
  fill = (name, value) => this.field(name).fill(value);
  setTime = (value) => this.top.getByLabel("Time", { exact: true }).fill(value);

  sees = (text) => expect(this.text(text)).toBeVisible();
  isOn = (screen) => expect(this.part(screen)).toBeVisible();
  seesToast = (text) => expect(this.part("toast")).toContainText(text);
  seesFigure = (label, value) =>
    expect(this.part(label)).toHaveText(`${label}${value}`);
  seesNoSheet = () => expect(this.page.getByRole("dialog")).toHaveCount(0);

  /** Closes any sheets, and changes the address as the browser's history does, which is quicker than a load. */
  async jumpTo(path) {
    await expect(async () => {
      if (await this.page.getByRole("dialog").count())
        await this.page.keyboard.press("Escape");
      await expect(this.page.getByRole("dialog")).toHaveCount(0, {
        timeout: 600,
      });
    }).toPass({ intervals: [0], timeout: 30_000 });
    await this.page.evaluate((address) => {
      history.replaceState(null, "", address);
      dispatchEvent(new PopStateEvent("popstate"));
      return new Promise(requestAnimationFrame);
    }, `/app/${path}`);
  }

  async enter({ email, password }) {
    await this.fill("E-mail", email);
    await this.fill("Password", password);
    await this.tap("Sign in");
  }

  /** In any language. */
  async signIn({ email, password }) {
    // A sheet holds the focus until it has slid away.
    await this.seesNoSheet();
    const box = (kind) => this.part("SignIn").locator(`[autocomplete=${kind}]`);
    await box("username").fill(email);
    await box("current-password").fill(password);
    await box("current-password").press("Enter");
    await expect(this.part("SignIn")).toHaveCount(0);
  }

  async signOut() {
    await this.tab("Profile");
    await this.tap("Sign out");
    await this.isOn("SignIn");
  }

  async openMember(fullName) {
    await this.tab("Members");
    await this.tap(new RegExp(`^${fullName}`));
    await this.isOn("MemberPage");
  }

  /** Waits until the app's files, and its copy of a class's week, are on the device. */
  async keptForOffline({ weekId }) {
    await this.page.evaluate(() => navigator.serviceWorker.ready);
    await expect
      .poll(async () => (await this.storage())["personal:cache"])
      .toContain(`"weekId":"${weekId}"`);
    await this.quiet();
  }

  /** Lets the server act on the next matching call, but loses its reply. */
  loseNextReply(path) {
    return this.page.route(
      this.url + path,
      (route) => route.fetch().then(() => route.abort()),
      { times: 1 },
    );
  }

  storage = () => this.page.evaluate(() => ({ ...localStorage }));
}
