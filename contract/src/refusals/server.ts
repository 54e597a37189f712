export const serverRefusals = {
  TOO_LARGE: 413,
  TOO_MANY_ATTEMPTS: 429,
  SERVER_FAULT: 500,
  UNAVAILABLE: 503,
};
