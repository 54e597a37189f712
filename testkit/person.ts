import { randomUUID } from "node:crypto";
import { addAllCatalogues } from "@gym/contract/catalogues";
import { openStream, send } from "./http";

// Tests word the dates that they expect as the app does.
addAllCatalogues();

/** Someone who calls the API: signed in, or nobody. `get`, `post` and the rest expect success and return the body. */
export class Person {
  constructor(base, credentials = {}) {
    Object.assign(this, {
      base,
      headers: {},
      // Signing in again is then no new device, and sends no alert.
      deviceKey: randomUUID(),
      ...credentials,
    });
  }

  async signIn(options) {
    const { member, ...tokens } = await this.ok(
      "POST",
      "/auth/login",
      { email: this.email, password: this.password, deviceKey: this.deviceKey },
      options,
    );
    return Object.assign(this, tokens, {
      id: member.id,
      fullName: member.fullName,
    });
  }

  /** The same person, signed in again. */
  onAnotherDevice(options) {
    return new Person(this.base, {
      email: this.email,
      password: this.password,
    }).signIn(options);
  }

  /** One call, with no second try. */
  raw(method, path, body, { headers, from } = {}) {
    const authorization = this.accessToken && {
      authorization: `Bearer ${this.accessToken}`,
    };
    return send(this.base, method, path, {
      body,
      from,
      headers: { ...authorization, ...this.headers, ...headers },
    });
  }

  /** Signs in again if the test has moved the clock past the token. */
  async call(...args) {
    const reply = await this.raw(...args);
    if (reply.body.code !== "TOKEN_INVALID" || !this.accessToken) return reply;
    await this.signIn();
    return this.raw(...args);
  }

  async ok(method, path, ...rest) {
    const { status, body, text } = await this.call(method, path, ...rest);
    if (status >= 300)
      throw new Error(`${method} ${path} answered ${status} ${text}`);
    return body;
  }

  /** The status and code of a call, as in "409 CLASS_FULL", or "200". */
  async outcome(...args) {
    const { status, body } = await this.call(...args);
    return [status, body.code].filter(Boolean).join(" ");
  }

  get = (path, options) => this.ok("GET", path, undefined, options);
  post = (...args) => this.ok("POST", ...args);
  put = (...args) => this.ok("PUT", ...args);
  patch = (...args) => this.ok("PATCH", ...args);
  delete = (path, options) => this.ok("DELETE", path, undefined, options);

  book = async (gymClass, creditId) =>
    (await this.post("/bookings", { sessionId: gymClass.id, creditId }))
      .booking;
  queue = async (gymClass, creditId) =>
    (await this.post("/waitlist", { sessionId: gymClass.id, creditId }))
      .waitlistEntry;
  sees = (gymClass) => this.get(`/sessions/${gymClass.id}`);
  stream = () => openStream(this.base, this.accessToken);
  balance = () => this.get("/me/sessions");
  remaining = async () => (await this.balance()).remaining;
  notices = async () => (await this.get("/me/notices")).items;
  noticeTypes = async () => (await this.notices()).map(({ type }) => type);
}
