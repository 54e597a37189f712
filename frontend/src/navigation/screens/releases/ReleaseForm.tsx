import {
  api,
  isOlderVersion,
  NO_VERSION,
  noteLines,
  releaseInput,
  sayCount,
  type Release,
  type ReleaseReport,
  type StorePlatform,
} from "@gym/contract";
import { useEffect, type ReactElement } from "react";
import { publicCache } from "../../../api/caches";
import { call } from "../../../api/call";
import { Button } from "../../../components/Button";
import { Callout } from "../../../components/Callout";
import { Card } from "../../../components/Card";
import { confirm } from "../../../components/Confirmation";
import { Field, VERBATIM } from "../../../components/Field";
import { HStack, VStack } from "../../../components/Stacks";
import { Section } from "../../../components/Section";
import { UpdateCard, UpdateBanner } from "./UpdateNotice";
import { useForm } from "../../../hooks/useForm";

const STORES = { ios: "the App Store", android: "Google Play" };
const ADDRESS_EXAMPLES = {
  ios: "https://apps.apple.com/app/id…",
  android: "https://play.google.com/store/apps/details?id=…",
};

const ignore = (): void => {};
const blankIfUnset = (version: string): string =>
  version === NO_VERSION ? "" : version;

function sayBlocked({ devices }: ReleaseReport, minimum: string): string {
  const total = (some: typeof devices): number =>
    some.reduce((sum, { count }) => sum + count, 0);
  const blocked = total(
    devices.filter(({ version }) => isOlderVersion(version, minimum)),
  );
  return `${blocked} of ${sayCount(total(devices), "device")} active in the last 30 days would be blocked until they update.`;
}

/** Saves at once, unless that raises the minimum: then it says who would be blocked, and asks first. */
export async function saveRelease(
  platform: StorePlatform,
  report: ReleaseReport,
  next: Release,
  send: () => Promise<unknown>,
): Promise<string | void> {
  const run = async (): Promise<string> => {
    await send();
    void publicCache.invalidateQueries();
    return "Versions saved";
  };
  if (!isOlderVersion(report.current.minimum, next.minimum)) return run();
  confirm({
    title: `Is ${next.latest} live in ${STORES[platform]}?`,
    intro: `${sayBlocked(report, next.minimum)} If the store does not have it yet, they cannot book until it does.`,
    choices: [{ label: "It is live. Raise the minimum", look: "danger", run }],
  });
}

type Props = {
  platform: StorePlatform;
  report: ReleaseReport;
  onDirty: (dirty: boolean) => void;
};

export function ReleaseForm({
  platform,
  report,
  onDirty,
}: Props): ReactElement {
  const { current } = report;
  const form = useForm({
    initial: {
      latest: blankIfUnset(current.latest),
      minimum: blankIfUnset(current.minimum),
      storeUrl: current.storeUrl ?? "",
      notes: current.notes.join("\n"),
    },
    schema: releaseInput,
    toInput: (values) => ({
      ...values,
      minimum: values.minimum.trim() || NO_VERSION,
    }),
    submit: (body) =>
      saveRelease(platform, report, body, () =>
        call(api.setRelease, { params: { platform }, body }),
      ),
  });
  useEffect(() => onDirty(form.dirty), [form.dirty, onDirty]);
  const latest = form.values.latest.trim() || "…";
  const minimum = form.values.minimum.trim();
  return (
    <>
      <VStack gap={16}>
        <HStack top gap={12}>
          <VStack grow>
            <Field
              label="Latest"
              {...VERBATIM}
              placeholder="1.3.0"
              hint="Older apps show the banner."
              {...form.field("latest")}
            />
          </VStack>
          <VStack grow>
            <Field
              label="Minimum"
              {...VERBATIM}
              placeholder="None"
              hint="Older apps are blocked."
              {...form.field("minimum")}
            />
          </VStack>
        </HStack>
        <Callout
          tone="news"
          text={
            isOlderVersion(current.minimum, minimum) &&
            sayBlocked(report, minimum)
          }
        />
        <Field
          label="Store address"
          {...VERBATIM}
          inputMode="url"
          placeholder={ADDRESS_EXAMPLES[platform]}
          {...form.field("storeUrl")}
        />
        <Field
          label="What is new"
          multiline
          hint="Up to five lines."
          {...form.field("notes")}
        />
        <Callout text={form.failure?.message} />
        <Button
          needsServer
          label="Save"
          disabled={!form.dirty}
          pending={form.submitting}
          onPress={form.submit}
        />
      </VStack>
      <Section label="What members will see">
        <VStack testID="preview">
          <UpdateBanner latest={latest} onOpen={ignore} onUpdate={ignore} />
          <Card flush>
            <UpdateCard
              latest={latest}
              notes={noteLines(form.values.notes)}
              onUpdate={ignore}
              onLater={ignore}
            />
          </Card>
        </VStack>
      </Section>
    </>
  );
}
