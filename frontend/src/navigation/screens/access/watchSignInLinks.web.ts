import { readSignInLink, useOpenedLink } from "./signInLink";

function takeFromAddressBar(): void {
  const link = readSignInLink(location.hash);
  if (!link) return;
  history.replaceState(history.state, "", location.pathname + location.search);
  useOpenedLink.setState({ link });
}

/** Call it before the navigator starts, which would otherwise copy the fragment into its own history entries. */
export function watchSignInLinks(): void {
  takeFromAddressBar();
  addEventListener("popstate", takeFromAddressBar);
}
