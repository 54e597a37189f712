// A closed page cannot check for anything.
export function defineBackgroundCheck(): void {}

export async function setBackgroundCheck(): Promise<void> {}
