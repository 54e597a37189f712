const { availableParallelism } = require("node:os");

/** How many tests run at once. Each starts a server and often waits, so even two cores take two. */
exports.WORKERS = Math.max(2, Math.floor(0.75 * availableParallelism()));
