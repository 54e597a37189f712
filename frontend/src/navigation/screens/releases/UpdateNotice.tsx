// The banner and the card. The staff screen previews the same two.
import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { usePalette } from "../../../theme/colors";
import { Button } from "../../../components/Button";
import { Glyph } from "../../../components/Icon";
import { Across, Down } from "../../../components/Stacks";
import { Strip } from "../../../components/Banner";
import { Words } from "../../../components/AppText";

/** 1.3.0 reads as 1.3. */
const short = (version: string): string =>
  version.replace(/^(\d+\.\d+)\.0$/, "$1");

export const updateHeadline = (latest: string): string =>
  `Version ${short(latest)} is available`;

type StripProps = {
  latest: string;
  onOpen: () => void;
  onUpdate: () => void;
  testID?: string;
};

export function UpdateStrip({
  latest,
  onOpen,
  onUpdate,
  testID,
}: StripProps): ReactElement {
  return (
    <Strip
      testID={testID}
      tone="news"
      glyph="arrow-up-circle"
      text={updateHeadline(latest)}
      onPress={onOpen}
      action={{ label: "Update", run: onUpdate }}
    />
  );
}

export function NewThings({ notes }: { notes: string[] }): ReactElement {
  return (
    <Down gap={12}>
      {notes.map((note, index) => (
        <Across key={index} top gap={10}>
          <Glyph name="checkmark-circle-outline" size={22} />
          <Words style={styles.note}>{note}</Words>
        </Across>
      ))}
    </Down>
  );
}

type CardProps = {
  latest: string;
  installed?: string | null;
  notes: string[];
  onUpdate: () => void;
  onLater: () => void;
};

export function UpdateCard({
  latest,
  installed,
  notes,
  onUpdate,
  onLater,
}: CardProps): ReactElement {
  const palette = usePalette();
  return (
    <>
      <ScrollView
        tabIndex={0}
        style={styles.scroll}
        contentContainerStyle={styles.card}
      >
        <View style={[styles.hero, { backgroundColor: palette.newsGround }]}>
          <Glyph name="sparkles" size={46} colour="newsFill" />
        </View>
        <Down gap={4}>
          <Words kind="sheetTitle" level={2}>
            Version {short(latest)} is here
          </Words>
          {!!installed && <Words kind="small">You have {installed}</Words>}
        </Down>
        {notes.length > 0 && <NewThings notes={notes} />}
      </ScrollView>
      <Down gap={4} style={styles.buttons}>
        <Button look="news" label="Update" onPress={onUpdate} />
        <Button look="quiet" label="Not now" onPress={onLater} />
      </Down>
    </>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 1, borderRadius: 27, outlineOffset: -5 },
  buttons: { paddingHorizontal: 26, paddingTop: 6, paddingBottom: 14 },
  card: { gap: 20, paddingHorizontal: 26, paddingTop: 28, paddingBottom: 14 },
  hero: {
    width: 96,
    height: 96,
    borderRadius: 48,
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
  },
  note: { flex: 1, fontWeight: "500" },
});
