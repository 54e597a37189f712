import { api, can, type BodyOf, type Member } from "@gym/contract";
import { create } from "zustand";
import { keepPersonalCache, personalCache } from "../api/caches";
import { call } from "../api/call";
import type { CallFailure } from "../api/failure";
import { useDeviceMemory } from "../device/deviceMemory";
import { installedApp } from "../device/installedApp";
import { forgetPersonalValues, personalValue } from "../device/storage";
import { tokenVault } from "../device/tokenVault";
import pLimit from "p-limit";
import { clearDevice } from "./deviceSync";
import { queueSignOut, sendQueuedSignOuts } from "./signOutQueue";

/** Why the last sign-out happened, where the person did not choose it. */
interface Farewell {
  text: string;
  accessEnded: boolean;
}

interface Account {
  member: Member | null;
  farewell: Farewell | null;
}

export const useAccount = create<Account>(() => ({
  member: null,
  farewell: null,
}));

const storedMember = personalValue<Member>("member");
/** A sign-in must not begin until the last person's data has gone. */
const inTurn = pLimit(1);
let stopSavingCache: (() => void) | undefined;

async function enter(member: Member): Promise<void> {
  // Other people's details stay off the disk of a shared front desk.
  if (can(member.role, "holdPlaces"))
    stopSavingCache = await keepPersonalCache(member.id);
  useAccount.setState({ member, farewell: null });
}

function leaveScreens(farewell: Farewell | null): void {
  stopSavingCache?.();
  useAccount.setState({ member: null, farewell });
}

async function wipe(): Promise<void> {
  // First, so that if the app is killed from here on, its next launch finishes the job.
  await storedMember.remove();
  // Waits for a refresh that is under way, which would otherwise write its tokens back.
  const tokens = await tokenVault.exclusively(async () => {
    const held = await tokenVault.read();
    await tokenVault.write(null);
    return held;
  });
  if (tokens) await queueSignOut(tokens.refreshToken);
  await clearDevice();
  personalCache.clear();
  await forgetPersonalValues();
}

function farewellFor(why: CallFailure | string): Farewell {
  return typeof why === "string"
    ? { text: why, accessEnded: false }
    : { text: why.message, accessEnded: why.is("ACCOUNT_INACTIVE") };
}

export function signOut(why?: CallFailure | string): Promise<void> {
  if (useAccount.getState().member) leaveScreens(why ? farewellFor(why) : null);
  return inTurn(wipe);
}

/** Whoever was signed in is signed out only once the new credentials have been accepted. */
export async function signIn(
  credentials: BodyOf<typeof api.signIn>,
): Promise<void> {
  const { member, ...tokens } = await call(api.signIn, {
    body: {
      ...credentials,
      deviceName: installedApp.deviceName,
      deviceKey: await tokenVault.deviceKey(),
    },
  });
  if (useAccount.getState().member) void signOut();
  await inTurn(async () => {
    useDeviceMemory.setState({ lastEmail: credentials.email });
    await storedMember.write(member);
    await tokenVault.write(tokens);
    await enter(member);
  });
}

/** Picks up the sign-in that the device holds, with no need of the server. */
export function resumeAccount(): Promise<void> {
  return inTurn(async () => {
    const [member, tokens] = await Promise.all([
      storedMember.read(),
      tokenVault.read(),
    ]);
    void sendQueuedSignOuts();
    leaveScreens(null);
    personalCache.clear();
    if (member && tokens) await enter(member);
    // The iOS keychain outlives an uninstall, and the rest does not.
    else if (member || tokens) await wipe();
    else await clearDevice();
  });
}

export function updateMember(member: Member): void {
  if (useAccount.getState().member?.id !== member.id) return;
  if (!can(member.role, "holdPlaces")) stopSavingCache?.();
  useAccount.setState({ member });
  void storedMember.write(member);
}

export const hasStoredMember = async (): Promise<boolean> =>
  Boolean(await storedMember.read());
