// The address in a slip's QR code. The credentials are in its fragment, which a browser sends to no server.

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
