// expo-localization would also work out each language's number format, which delays the first screen.
export const preferredLanguages = (): string[] => [...navigator.languages];
