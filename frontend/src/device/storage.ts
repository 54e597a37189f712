import AsyncStorage from "@react-native-async-storage/async-storage";

const PERSONAL = "personal:";

export interface StoredValue<T> {
  read: () => Promise<T | null>;
  write: (value: T) => Promise<void>;
  remove: () => Promise<void>;
}

function storedValue<T>(key: string): StoredValue<T> {
  return {
    read: async () =>
      JSON.parse((await AsyncStorage.getItem(key)) ?? "null") as T | null,
    write: (value) => AsyncStorage.setItem(key, JSON.stringify(value)),
    remove: () => AsyncStorage.removeItem(key),
  };
}

export const personalKey = (name: string): string => PERSONAL + name;

/** A value that belongs to whoever is signed in, and goes when they sign out. */
export function personalValue<T>(name: string): StoredValue<T> {
  return storedValue(personalKey(name));
}

export async function forgetPersonalValues(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(
    keys.filter((key) => key.startsWith(PERSONAL)),
  );
}
