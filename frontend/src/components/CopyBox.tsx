import { t } from "@gym/contract";
import { setStringAsync } from "expo-clipboard";
import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { FieldBox, Labelled } from "./Field";
import { IconButton } from "./IconButton";
import { AppText, type TextKind } from "./AppText";

type Props = { label: string; text: string; hint?: string; kind?: TextKind };

export function CopyBox({ label, text, hint, kind }: Props): ReactElement {
  const [copied, setCopied] = useState(false);
  return (
    <Labelled label={label} hint={hint}>
      <FieldBox>
        <AppText kind={kind} selectable testID={label} style={styles.text}>
          {text}
        </AppText>
        <IconButton
          bare
          icon={copied ? "checkmark" : "copy-outline"}
          label={t(copied ? "common.copied" : "common.copy", {
            label: label.toLowerCase(),
          })}
          onPress={() => void setStringAsync(text).then(setCopied)}
        />
      </FieldBox>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, minWidth: 0, paddingLeft: 13, paddingVertical: 10 },
});
