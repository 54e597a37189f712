/** A phone app has its files already. */
export function keepFilesForOffline(): void {}
