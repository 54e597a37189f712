import { t } from "@gym/contract";
import {
  useContext,
  useEffect,
  useId,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from "react";
import {
  Keyboard,
  StyleSheet,
  TextInput,
  View,
  type TextInputProps,
} from "react-native";
import { MAX_TEXT_SCALE } from "../constants/layout";
import { textSize } from "../device/textSize";
import { useAnnouncement } from "../hooks/useAnnouncement";
import type { FieldControl } from "../hooks/useForm";
import { useColors } from "../theme/colors";
import { RevealContext } from "./FormScrollView";
import { Icon, type IconName } from "./Icon";
import { HStack } from "./Stacks";
import { IconButton } from "./IconButton";
import { Tappable } from "./Tappable";
import { AppText } from "./AppText";

type FrameProps = {
  label?: string;
  hint?: string;
  error?: string;
  noteId?: string;
  focused?: boolean;
  children: ReactNode;
};

/** A control with its label above, and its error or hint below. */
export function Labelled({
  label,
  hint,
  error,
  noteId,
  focused,
  children,
}: FrameProps): ReactElement {
  const frame = useRef<View>(null);
  const reveal = useContext(RevealContext);
  useEffect(() => {
    if (error && frame.current) reveal(frame.current);
  }, [error, reveal]);
  // The keyboard shrinks the form, but iOS does not scroll to the field that it then hides.
  useEffect(() => {
    if (!focused) return undefined;
    const show = (): void => void (frame.current && reveal(frame.current));
    if (Keyboard.isVisible()) show();
    const subscription = Keyboard.addListener("keyboardDidShow", show);
    return () => subscription.remove();
  }, [focused, reveal]);
  useAnnouncement(error && (label ? `${label}: ${error}` : error));
  return (
    <View ref={frame} collapsable={false} style={styles.frame}>
      {!!label && <AppText kind="label">{label}</AppText>}
      {children}
      {!!(error ?? hint) && (
        <AppText
          kind="small"
          id={noteId}
          {...(error && {
            color: "danger",
            role: "alert",
            "aria-live": "polite",
          })}
        >
          {error ?? hint}
        </AppText>
      )}
    </View>
  );
}

export function FieldBox({
  invalid,
  focused,
  children,
}: {
  invalid?: boolean;
  focused?: boolean;
  children: ReactNode;
}): ReactElement {
  const colors = useColors();
  const borderColor = colors[invalid ? "danger" : focused ? "text" : "field"];
  return (
    <HStack
      gap={0}
      style={[styles.box, { backgroundColor: colors.field, borderColor }]}
    >
      {children}
    </HStack>
  );
}

export type FieldProps = FieldControl<string> &
  Omit<TextInputProps, "value" | "onChange"> & {
    label: string;
    hint?: string;
    /** The label is only read out, as for a search box. */
    unlabelled?: boolean;
    trailing?: ReactNode;
    ref?: Ref<TextInput>;
  };

export function Field({
  label,
  hint,
  error,
  unlabelled,
  trailing,
  onChange,
  onBlur,
  ...props
}: FieldProps): ReactElement {
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  const noteId = useId();
  return (
    <Labelled
      label={unlabelled ? undefined : label}
      hint={hint}
      error={error}
      noteId={noteId}
      focused={focused}
    >
      <FieldBox invalid={!!error} focused={focused}>
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          {...{
            "aria-invalid": !!error,
            "aria-describedby": (error ?? hint) ? noteId : undefined,
          }}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          placeholderTextColor={colors.secondary}
          onChangeText={onChange}
          onFocus={() => setFocused(true)}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            props.multiline && styles.tall,
            { color: colors.text },
          ]}
          {...props}
        />
        {trailing}
      </FieldBox>
    </Labelled>
  );
}

export const VERBATIM = {
  autoCapitalize: "none",
  autoCorrect: false,
  spellCheck: false,
} as const;

export function PasswordField(props: FieldProps): ReactElement {
  const [shown, setShown] = useState(false);
  const toggle = t(shown ? "common.hide" : "common.show", {
    label: props.label.toLowerCase(),
  });
  return (
    <Field
      {...VERBATIM}
      secureTextEntry={!shown}
      trailing={
        <IconButton
          bare
          icon={shown ? "eye-off-outline" : "eye-outline"}
          label={toggle}
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}

type PickerProps = {
  label: string;
  text: string;
  icon: IconName;
  hint?: string;
  error?: string;
  onPress: () => void;
};

/** Looks like a field, and opens a picker. */
export function PickerField({
  label,
  text,
  icon,
  hint,
  error,
  onPress,
}: PickerProps): ReactElement {
  return (
    <Labelled label={label} hint={hint} error={error}>
      <FieldBox invalid={!!error}>
        <Tappable
          aria-label={`${label}: ${text}`}
          onPress={onPress}
          style={styles.picker}
        >
          <AppText style={styles.picked}>{text}</AppText>
          <Icon name={icon} color="secondary" />
        </Tappable>
      </FieldBox>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
  box: { borderRadius: 12, borderWidth: 1.5, minHeight: 50 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 47,
    paddingHorizontal: 13,
    paddingVertical: 10,
    fontSize: textSize(16),
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  tall: { minHeight: 84, textAlignVertical: "top" },
  picker: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: 13,
  },
  picked: { flex: 1 },
});
