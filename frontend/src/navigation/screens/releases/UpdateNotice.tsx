// The banner and the card. The staff screen previews the same two.
import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useColors } from "../../../theme/colors";
import { Button } from "../../../components/Button";
import { Icon } from "../../../components/Icon";
import { HStack, VStack } from "../../../components/Stacks";
import { Banner } from "../../../components/Banner";
import { AppText } from "../../../components/AppText";

/** 1.3.0 reads as 1.3. */
const short = (version: string): string =>
  version.replace(/^(\d+\.\d+)\.0$/, "$1");

export const updateHeadline = (latest: string): string =>
  `Version ${short(latest)} is available`;

type BannerProps = {
  latest: string;
  onOpen: () => void;
  onUpdate: () => void;
  testID?: string;
};

export function UpdateBanner({
  latest,
  onOpen,
  onUpdate,
  testID,
}: BannerProps): ReactElement {
  return (
    <Banner
      testID={testID}
      tone="news"
      icon="arrow-up-circle"
      text={updateHeadline(latest)}
      onPress={onOpen}
      action={{ label: "Update", run: onUpdate }}
    />
  );
}

export function NewThings({ notes }: { notes: string[] }): ReactElement {
  return (
    <VStack gap={12}>
      {notes.map((note, index) => (
        <HStack key={index} top gap={10}>
          <Icon name="checkmark-circle-outline" size={22} />
          <AppText style={styles.note}>{note}</AppText>
        </HStack>
      ))}
    </VStack>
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
  const colors = useColors();
  return (
    <>
      <ScrollView
        tabIndex={0}
        style={styles.scroll}
        contentContainerStyle={styles.card}
      >
        <View style={[styles.hero, { backgroundColor: colors.newsGround }]}>
          <Icon name="sparkles" size={46} color="newsFill" />
        </View>
        <VStack gap={4}>
          <AppText kind="sheetTitle" level={2}>
            Version {short(latest)} is here
          </AppText>
          {!!installed && <AppText kind="small">You have {installed}</AppText>}
        </VStack>
        {notes.length > 0 && <NewThings notes={notes} />}
      </ScrollView>
      <VStack gap={4} style={styles.buttons}>
        <Button look="news" label="Update" onPress={onUpdate} />
        <Button look="quiet" label="Not now" onPress={onLater} />
      </VStack>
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
