// The address in a slip's QR code. The credentials are in its fragment, which a browser sends to no server.
import { create } from "zustand";

export interface LinkedCredentials {
  email: string;
  password: string;
}

export function signInLink(
  webAddress: string,
  { email, password }: LinkedCredentials,
): string {
  return `${webAddress}/app/#e=${encodeURIComponent(email)}&p=${encodeURIComponent(password)}`;
}

export function readSignInLink(fragment: string): LinkedCredentials | null {
  const fields = new URLSearchParams(fragment.replace(/^#/, ""));
  const [email, password] = [fields.get("e"), fields.get("p")];
  return email && password ? { email, password } : null;
}

/** The link that the app was opened with, until a screen takes it. It is never written to the device. */
export const useOpenedLink = create<{ link: LinkedCredentials | null }>(() => ({
  link: null,
}));

export const dropOpenedLink = (): void =>
  useOpenedLink.setState({ link: null });
