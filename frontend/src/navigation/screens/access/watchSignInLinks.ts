/** A phone's camera opens a slip's link in the browser, so the installed app never gets one. */
export function watchSignInLinks(): void {}
