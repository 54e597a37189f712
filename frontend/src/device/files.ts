import { File, Paths } from "expo-file-system";
import { printAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

export interface PickedFile {
  name: string;
  bytes: Uint8Array;
}

export interface Files {
  pick: () => Promise<PickedFile | null>;
  save: (name: string, mimeType: string, text: string) => Promise<void>;
  print: (html: string) => Promise<void>;
  /** Missing where the system has no share sheet. */
  shareText?: (text: string) => Promise<unknown>;
}

export const files: Files = {
  // Any type, because mail and cloud apps label CSV files in many ways.
  pick: async () => {
    const { result } = await File.pickFileAsync({ mimeTypes: "*/*" });
    return result && { name: result.name, bytes: await result.bytes() };
  },
  save: async (name, mimeType, text) => {
    const file = new File(Paths.cache, name);
    await file.write(text);
    await shareAsync(file.uri, { mimeType });
  },
  print: (html) => printAsync({ html }),
  shareText: (message) => Share.share({ message }),
};
