import { api } from "@gym/contract";
import { create } from "zustand";
import { keepPublicCache, personalCache } from "../api/caches";
import { refused, signInEnded } from "../api/call";
import { watchConnection } from "../api/connection";
import { reportCrash } from "../api/crashReports";
import { appEvents } from "../device/appEvents";
import { useDeviceMemory } from "../device/deviceMemory";
import { tokenVault } from "../device/tokenVault";
import { resumeAccount, signOut } from "./account";
import { resumeLanguage } from "./language";

/** When the server last refused this app as too old. A later version check overrules it. */
export const useRefusedAsOutdatedAt = create<number>(() => 0);

let wired = false;

function wireUp(): void {
  watchConnection();
  appEvents.onUncaught(reportCrash);
  tokenVault.onChangedElsewhere?.(() => void resumeAccount());
  signInEnded.add((failure) => void signOut(failure));
  refused.add((failure) => {
    if (failure.is("UPDATE_REQUIRED"))
      useRefusedAsOutdatedAt.setState(Date.now());
    if (
      failure.is(
        "PASSWORD_CHANGE_REQUIRED",
        "SECOND_FACTOR_SETUP_REQUIRED",
        "STAFF_ONLY",
      )
    )
      void personalCache.invalidateQueries({ queryKey: [api.me.url] });
  });
}

/** Everything that the first screen waits for. None of it needs the server's API. */
export async function launch(): Promise<void> {
  if (!wired) wireUp();
  wired = true;
  await Promise.all([
    useDeviceMemory.persist.rehydrate(),
    resumeLanguage(),
    keepPublicCache(),
    resumeAccount(),
  ]);
}
