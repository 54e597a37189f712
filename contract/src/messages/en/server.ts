export const server = {
  "refusal.TOO_LARGE": "That is too large to send",
  "refusal.TOO_MANY_ATTEMPTS": "Too many tries. Wait a little, then try again",
  "refusal.SERVER_FAULT": "Something went wrong at the gym's server",
  "refusal.UNAVAILABLE":
    "The gym's server cannot reach its database. Try again shortly",
} as const;
