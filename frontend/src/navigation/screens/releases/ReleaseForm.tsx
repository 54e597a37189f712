import {
  announcedMinimum,
  isOlderVersion,
  NO_VERSION,
  noteLines,
  plusDays,
  releaseInput,
  t,
  type Release,
  type StorePlatform,
} from "@gym/contract";
import { useEffect, type ReactElement } from "react";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { DayField } from "../../../components/DayPickers";
import { Field, VERBATIM } from "../../../components/Field";
import { Pills } from "../../../components/Pills";
import { Section } from "../../../components/Section";
import { HStack, VStack } from "../../../components/Stacks";
import { openSheet } from "../../../context/sheets";
import { useForm, type FieldControl } from "../../../hooks/useForm";
import { useGymClock } from "../../../hooks/useGymClock";
import { sayAvailable, sayCountdown } from "./phrases";
import { SaveRelease } from "./ReleaseConfirmations";
import { UpdateBanner, UpdateCard } from "./UpdateNotice";

const ADDRESS_EXAMPLES = {
  ios: "https://apps.apple.com/app/id…",
  android: "https://play.google.com/store/apps/details?id=…",
};
const USUAL_WARNING_DAYS = 14;

const ignore = (): void => {};
const blankIfUnset = (version: string): string =>
  version === NO_VERSION ? "" : version;

function StartField({
  value,
  onChange,
  error,
}: FieldControl<string | null>): ReactElement {
  const { today } = useGymClock();
  const usual = plusDays(today, USUAL_WARNING_DAYS);
  return (
    <>
      <Pills
        label={t("versions.starts")}
        options={[
          [false, t("versions.atOnce")],
          [true, t("versions.onADate")],
        ]}
        value={!!value}
        onChange={(dated) => onChange(dated ? (value ?? usual) : null)}
      />
      {!!value && (
        <DayField
          label={t("versions.requiredFrom")}
          hint={t("versions.requiredFromHint")}
          earliest={plusDays(today, 1)}
          value={value}
          error={error}
          onChange={onChange}
        />
      )}
    </>
  );
}

type PreviewProps = {
  latest: string;
  requiredFrom: string | null;
  notes: string[];
};

function Preview(card: PreviewProps): ReactElement {
  const { today } = useGymClock();
  const { latest, requiredFrom } = card;
  const text = requiredFrom
    ? sayCountdown(requiredFrom, today)
    : sayAvailable(latest);
  return (
    <Section label={t("versions.preview")}>
      <VStack testID="preview">
        <UpdateBanner text={text} onUpdate={ignore} />
        <Card flush>
          <UpdateCard {...card} onUpdate={ignore} onLater={ignore} />
        </Card>
      </VStack>
    </Section>
  );
}

type Props = {
  platform: StorePlatform;
  current: Release;
  onDirty: (dirty: boolean) => void;
  onSaved: () => void;
};

export function ReleaseForm({
  platform,
  current,
  onDirty,
  onSaved,
}: Props): ReactElement {
  const announced = announcedMinimum(current);
  const form = useForm({
    initial: {
      latest: blankIfUnset(current.latest),
      minimum: blankIfUnset(announced.minimum),
      requiredFrom: announced.requiredFrom,
      storeUrl: current.storeUrl ?? "",
      notes: current.notes.join("\n"),
    },
    schema: releaseInput,
    toInput: (values) => ({
      ...values,
      minimum: values.minimum.trim() || NO_VERSION,
    }),
    submit: async (_whole, _send, { changes }) =>
      openSheet(
        <SaveRelease
          input={{ params: { platform }, body: changes }}
          onSaved={onSaved}
        />,
      ),
  });
  useEffect(() => onDirty(form.dirty), [form.dirty, onDirty]);
  const { values } = form;
  const raises = isOlderVersion(current.minimum, values.minimum.trim());
  return (
    <>
      <VStack gap={16}>
        <HStack top gap={12}>
          <VStack grow>
            <Field
              label={t("versions.latest")}
              {...VERBATIM}
              placeholder="1.3.0"
              hint={t("versions.latestHint")}
              {...form.field("latest")}
            />
          </VStack>
          <VStack grow>
            <Field
              label={t("versions.minimum")}
              {...VERBATIM}
              placeholder={t("versions.none")}
              hint={t("versions.minimumHint")}
              {...form.field("minimum")}
            />
          </VStack>
        </HStack>
        {raises && <StartField {...form.field("requiredFrom")} />}
        <Field
          label={t("versions.storeUrl")}
          {...VERBATIM}
          inputMode="url"
          placeholder={ADDRESS_EXAMPLES[platform]}
          {...form.field("storeUrl")}
        />
        <Field
          label={t("versions.notes")}
          multiline
          hint={t("versions.notesHint")}
          {...form.field("notes")}
        />
        <Button
          needsServer
          label={t("common.save")}
          disabled={!form.dirty}
          onPress={form.submit}
        />
      </VStack>
      <Preview
        latest={values.latest.trim() || "…"}
        requiredFrom={raises ? values.requiredFrom : null}
        notes={noteLines(values.notes)}
      />
    </>
  );
}
