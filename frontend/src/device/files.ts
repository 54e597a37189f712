import { t } from "@gym/contract";
import { Directory, File, Paths } from "expo-file-system";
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
  /** Where saving leaves a copy behind, such as of slips with passwords. */
  forgetSaved?: () => Promise<void>;
  print: (html: string) => Promise<void>;
  /** Missing where the system has no share sheet. */
  shareText?: (text: string) => Promise<unknown>;
}

const sharedFolder = (): Directory => new Directory(Paths.cache, "shared");

/** On Android a file's name is the end of a content URI, such as `primary:Download/members.csv` or `document:1042`. */
function readableName(uriEnd: string): string {
  const name = uriEnd.split(/[:/]|%3A|%2F/i).at(-1) ?? "";
  return /\.\w{2,5}$/.test(name) ? name : t("notices.chosenFile");
}

export const files: Files = {
  // Any type, because mail and cloud apps label CSV files in many ways.
  pick: async () => {
    const { result } = await File.pickFileAsync({ mimeTypes: "*/*" });
    return (
      result && { name: readableName(result.name), bytes: await result.bytes() }
    );
  },
  save: async (name, mimeType, text) => {
    sharedFolder().create({ idempotent: true });
    const file = new File(sharedFolder(), name);
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },
  forgetSaved: async () => {
    if (sharedFolder().exists) sharedFolder().delete();
  },
  print: (html) => printAsync({ html }),
  shareText: (message) => Share.share({ message }),
};
