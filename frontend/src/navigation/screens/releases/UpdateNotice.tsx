// The banner and the cards. The staff screen previews the same components.
import { t } from "@gym/contract";
import { useState, type ReactElement, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { AppText } from "../../../components/AppText";
import { Banner } from "../../../components/Banner";
import { Button } from "../../../components/Button";
import { Callout } from "../../../components/Callout";
import { Icon } from "../../../components/Icon";
import { HStack, VStack } from "../../../components/Stacks";
import { useColors } from "../../../theme/colors";
import { shortVersion } from "./phrases";

type BannerProps = {
  text: string;
  urgent?: boolean;
  onOpen?: () => void;
  onUpdate: () => void;
  testID?: string;
};

export function UpdateBanner({
  text,
  urgent,
  onOpen,
  onUpdate,
  testID,
}: BannerProps): ReactElement {
  return (
    <Banner
      testID={testID}
      tone={urgent ? "danger" : "news"}
      icon="arrow-up-circle"
      text={text}
      onPress={onOpen}
      action={{ label: t("update.action"), run: onUpdate }}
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

type NewsProps = {
  title: string;
  subtitle?: string;
  warning?: string;
  notes: string[];
  /** The buttons. */
  children: ReactNode;
};

export function NewsCard({
  title,
  subtitle,
  warning,
  notes,
  children,
}: NewsProps): ReactElement {
  const colors = useColors();
  const [height, setHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  return (
    <>
      <ScrollView
        // The keyboard stops here only if there is something to scroll. Otherwise the card would open inside a focus ring.
        tabIndex={contentHeight > height + 1 ? 0 : undefined}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        onContentSizeChange={(_width, full) => setContentHeight(full)}
        style={styles.scroll}
        contentContainerStyle={styles.card}
      >
        <View style={[styles.hero, { backgroundColor: colors.newsGround }]}>
          <Icon name="sparkles" size={46} color="newsFill" />
        </View>
        <VStack gap={4}>
          <AppText kind="sheetTitle" level={2}>
            {title}
          </AppText>
          {!!subtitle && <AppText kind="small">{subtitle}</AppText>}
        </VStack>
        <Callout tone="news" text={warning} />
        {notes.length > 0 && <NewThings notes={notes} />}
      </ScrollView>
      <VStack gap={4} style={styles.buttons}>
        {children}
      </VStack>
    </>
  );
}

type UpdateProps = {
  latest: string;
  installed?: string | null;
  /** The day from which the installed version will be blocked. */
  requiredFrom?: string | null;
  notes: string[];
  onUpdate: () => void;
  onLater: () => void;
};

export function UpdateCard({
  latest,
  installed,
  requiredFrom: day,
  notes,
  onUpdate,
  onLater,
}: UpdateProps): ReactElement {
  return (
    <NewsCard
      title={t("update.here", { version: shortVersion(latest) })}
      subtitle={
        installed ? t("update.installed", { version: installed }) : undefined
      }
      warning={day ? t("update.deadline", { day }) : undefined}
      notes={notes}
    >
      <Button look="news" label={t("update.action")} onPress={onUpdate} />
      <Button look="quiet" label={t("common.notNow")} onPress={onLater} />
    </NewsCard>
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
