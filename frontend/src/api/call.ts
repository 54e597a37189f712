import {
  api,
  currentLocale,
  type ReplyOf,
  type RouteInput,
  type RouteSpec,
  type TokenPair,
} from "@gym/contract";
import type { AxiosRequestConfig, AxiosResponse } from "axios";
import { tokenVault } from "../device/tokenVault";
import { createListeners } from "../utils/listeners";
import { setReachable } from "./connection";
import {
  failureOf,
  signedOutFailure,
  unreadableFailure,
  type CallFailure,
} from "./failure";
import { http } from "./http";

/** The server has ended this device's sign-in. */
export const signInEnded = createListeners<CallFailure>();
export const refused = createListeners<CallFailure>();

export interface AnyInput {
  params?: Record<string, string>;
  query?: object;
  body?: unknown;
}

/** The input may be left out where the route takes none. */
export type CallArgs<R extends RouteSpec> =
  object extends RouteInput<R>
    ? [input?: RouteInput<R>]
    : [input: RouteInput<R>];

/** Nothing that a member does may depend on these, so their failures do not mean "Offline". */
const INCIDENTAL: RouteSpec[] = [api.appVersion, api.reportCrash];

function requestFor(
  spec: RouteSpec,
  { params = {}, query, body }: AnyInput,
): AxiosRequestConfig {
  return {
    method: spec.method,
    url: spec.url.replace(/:(\w+)/g, (_, name: string) =>
      encodeURIComponent(params[name] ?? ""),
    ),
    params: query,
    data: body,
    headers: spec.consumes && { "Content-Type": spec.consumes },
  };
}

async function send(
  request: AxiosRequestConfig,
  headers: Record<string, string | undefined>,
): Promise<AxiosResponse> {
  try {
    return await http.request({
      ...request,
      headers: { ...request.headers, ...headers },
    });
  } catch (error) {
    throw failureOf(error);
  }
}

/** Only the server's own refusal ends a sign-in. A lost reply or a 5xx leaves the tokens for another try. */
async function swapTokens(stale: TokenPair): Promise<TokenPair> {
  const current = await tokenVault.read();
  if (!current) throw signedOutFailure();
  if (current.accessToken !== stale.accessToken) return current;
  try {
    const fresh = await call(api.refresh, {
      body: {
        refreshToken: current.refreshToken,
        deviceKey: await tokenVault.deviceKey(),
      },
    });
    await tokenVault.write(fresh);
    return fresh;
  } catch (error) {
    const failure = failureOf(error);
    if (failure.status === 401 || failure.status === 403)
      signInEnded.emit(failure);
    else setReachable(false);
    throw failure;
  }
}

let refreshing: Promise<TokenPair> | undefined;

/** One refresh for all the calls that are waiting, and across tabs. */
function renewed(stale: TokenPair): Promise<TokenPair> {
  return (refreshing ??= tokenVault
    .exclusively(() => swapTokens(stale))
    .finally(() => (refreshing = undefined)));
}

async function sendSignedIn(
  request: AxiosRequestConfig,
  headers: Record<string, string | undefined>,
): Promise<AxiosResponse> {
  const withTokens = ({ accessToken }: TokenPair) =>
    send(request, { ...headers, Authorization: `Bearer ${accessToken}` });
  const tokens = await tokenVault.read();
  if (!tokens) throw signedOutFailure();
  return withTokens(tokens).catch(async (failure: CallFailure) => {
    if (failure.status === 401 || failure.is("ACCOUNT_INACTIVE"))
      return withTokens(await renewed(tokens));
    throw failure;
  });
}

interface Options {
  headers?: Record<string, string | undefined>;
  signal?: AbortSignal;
  /** Gets a successful reply's headers. */
  onAnswered?: (headers: AxiosResponse["headers"]) => void;
}

/** Calls one route of the contract, and checks its reply. Rejects with a CallFailure. */
export async function exchange<R extends RouteSpec>(
  spec: R,
  input: AnyInput,
  { headers = {}, signal, onAnswered }: Options = {},
): Promise<ReplyOf<R>> {
  const incidental = INCIDENTAL.includes(spec);
  try {
    const answer = await (spec.access === "public" ? send : sendSignedIn)(
      { ...requestFor(spec, input), signal },
      { ...headers, "Accept-Language": currentLocale().language },
    );
    const read = spec.reply.safeParse(answer.data);
    if (!read.success) throw unreadableFailure(answer.data);
    onAnswered?.(answer.headers);
    if (!incidental) setReachable(true);
    return read.data as ReplyOf<R>;
  } catch (error) {
    const failure = failureOf(error);
    // A read that the app itself gave up says nothing about the connection.
    if (signal?.aborted) throw failure;
    if (failure.unreachable && !incidental) setReachable(false);
    if (!incidental) refused.emit(failure);
    throw failure;
  }
}

/** For a read, or a write that is the same however often it is made. Any other write belongs to an intent. */
export function call<R extends RouteSpec>(
  spec: R,
  ...[input]: CallArgs<R>
): Promise<ReplyOf<R>> {
  return exchange(spec, (input ?? {}) as AnyInput);
}
