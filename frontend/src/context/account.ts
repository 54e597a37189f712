import { api, type BodyOf, type Member } from "@gym/contract";
import { create } from "zustand";
import { keepPersonalCache, personalCache } from "../api/caches";
import { call } from "../api/call";
import { useDeviceMemory } from "../device/deviceMemory";
import { installedApp } from "../device/installedApp";
import { forgetPersonalValues, personalValue } from "../device/storage";
import { tokenVault } from "../device/tokenVault";
import pLimit from "p-limit";
import { clearDevice } from "./deviceSync";

interface Account {
  member: Member | null;
  /** Why the last sign-out happened, where the person did not choose it. */
  farewell: string | null;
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
  if (member.role === "member")
    stopSavingCache = await keepPersonalCache(member.id);
  useAccount.setState({ member, farewell: null });
}

function leaveScreens(farewell: string | null): void {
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
  // Offline, the tokens are still gone from here, and lapse on the server.
  if (tokens)
    call(api.signOut, { body: { refreshToken: tokens.refreshToken } }).catch(
      () => {},
    );
  await clearDevice();
  personalCache.clear();
  await forgetPersonalValues();
}

export function signOut(farewell: string | null = null): Promise<void> {
  if (useAccount.getState().member) leaveScreens(farewell);
  return inTurn(wipe);
}

export async function signIn(
  credentials: BodyOf<typeof api.signIn>,
): Promise<void> {
  const { member, ...tokens } = await call(api.signIn, {
    body: { ...credentials, deviceName: installedApp.deviceName },
  });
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
  if (member.role === "staff") stopSavingCache?.();
  useAccount.setState({ member });
  void storedMember.write(member);
}

export const hasStoredMember = async (): Promise<boolean> =>
  Boolean(await storedMember.read());
