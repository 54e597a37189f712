import { t, type Notice } from "@gym/contract";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { HStack } from "../../../components/Stacks";
import { Tag } from "../../../components/Tag";
import { Tappable } from "../../../components/Tappable";
import { shortcutFor } from "./shortcuts";
import { useOpenNotice } from "./useOpenNotice";

type Props = { notice: Notice; isNew: boolean };

export function AlertCard({ notice, isNew }: Props): ReactElement {
  const open = useOpenNotice();
  // An older alert may no longer be true.
  const shortcut = isNew ? shortcutFor(notice) : undefined;
  return (
    <Card flush testID="alert">
      <Tappable onPress={() => open(notice)} style={styles.content}>
        <HStack style={styles.heading}>
          <AppText kind="strong" style={styles.title}>
            {notice.title}
          </AppText>
          {isNew && <Tag tone="news" label={t("notices.new")} />}
        </HStack>
        <AppText kind="detail">{notice.body}</AppText>
        {!!notice.detail && (
          <AppText kind="detail" color="secondary">
            {notice.detail}
          </AppText>
        )}
        <AppText kind="small">{t("notices.sent", { when: notice })}</AppText>
      </Tappable>
      {shortcut && (
        <View style={styles.shortcut}>
          <Button
            compact
            needsServer
            look="outline"
            label={shortcut.label}
            onPress={shortcut.run}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { padding: 14, gap: 4 },
  heading: { flexWrap: "wrap", justifyContent: "space-between" },
  title: { flexShrink: 1 },
  shortcut: { paddingHorizontal: 14, paddingBottom: 14 },
});
