// Each change to the notice first says, from the server's preview, whom it blocks and alerts.
import {
  api,
  isOlderVersion,
  t,
  type ReleaseFacts,
  type RouteInput,
  type StorePlatform,
} from "@gym/contract";
import type { ReactElement } from "react";
import { publicCache } from "../../../api/caches";
import { Callout } from "../../../components/Callout";
import { ConfirmFacts } from "../../../components/ConfirmFacts";
import { Row, RowGroup } from "../../../components/Rows";
import { openSheet } from "../../../context/sheets";
import { useFacts } from "../../../hooks/useFacts";
import { sayRelease } from "./phrases";

function Effects({ facts }: { facts: ReleaseFacts }): ReactElement {
  const { before, after, devices, blocked, blockedLater, alerted } = facts;
  const day = after.upcoming?.requiredFrom;
  const dropped = before.upcoming?.requiredFrom !== day && before.upcoming;
  return (
    <>
      <RowGroup>
        <Row label={t("versions.confirm.before")} detail={sayRelease(before)} />
        <Row label={t("versions.confirm.after")} detail={sayRelease(after)} />
        <Row label={t("versions.confirm.alerted")} value={String(alerted)} />
      </RowGroup>
      {dropped && (
        <Callout
          tone="neutral"
          text={t("versions.confirm.dateDropped", {
            minimum: dropped.minimum,
            day: dropped.requiredFrom,
          })}
        />
      )}
      {blocked > 0 && (
        <Callout
          text={t("versions.confirm.blocked", { blocked, count: devices })}
        />
      )}
      {blockedLater > 0 && day && (
        <Callout
          tone="news"
          text={t("versions.confirm.blockedLater", {
            count: blockedLater,
            day,
          })}
        />
      )}
      {blocked + blockedLater === 0 && (
        <Callout tone="neutral" text={t("versions.confirm.nobodyBlocked")} />
      )}
    </>
  );
}

const effectsOf = (facts: ReleaseFacts): ReactElement => (
  <Effects facts={facts} />
);

/** This device may itself be blocked or freed, and must not wait for the live stream to say so. */
function done(message: string): string {
  void publicCache.invalidateQueries();
  return message;
}

type SaveProps = {
  input: RouteInput<typeof api.amendRelease>;
  onSaved: () => void;
};

export function SaveRelease({ input, onSaved }: SaveProps): ReactElement {
  const facts = useFacts(api.amendRelease, input).data;
  const raises = isOlderVersion(facts?.before.minimum, facts?.after.minimum);
  return (
    <ConfirmFacts
      route={api.amendRelease}
      input={input}
      title={t(`versions.confirm.save.${input.params.platform}`)}
      action={t(
        raises ? "versions.confirm.raiseAction" : "versions.confirm.saveAction",
      )}
      look={raises ? "danger" : "main"}
      onDone={() => {
        onSaved();
        return done(t("versions.saved"));
      }}
    >
      {effectsOf}
    </ConfirmFacts>
  );
}

export function confirmRestore(platform: StorePlatform, seq: number): void {
  openSheet(
    <ConfirmFacts
      route={api.restoreRelease}
      input={{ params: { platform }, body: { seq } }}
      title={t("versions.confirm.restore")}
      action={t("versions.restore")}
      onDone={() => done(t("versions.restored"))}
    >
      {effectsOf}
    </ConfirmFacts>,
  );
}

export function confirmWithdrawal(platform: StorePlatform): void {
  openSheet(
    <ConfirmFacts
      route={api.withdrawRelease}
      input={{ params: { platform } }}
      title={t("versions.confirm.withdraw")}
      action={t("versions.confirm.withdrawAction")}
      onDone={() => done(t("versions.withdrawn"))}
    >
      {effectsOf}
    </ConfirmFacts>,
  );
}
