import { api, MONTH_END, t, type ReplyOf } from "@gym/contract";
import type { ReactElement } from "react";
import { AppText } from "../../../components/AppText";
import { Pills } from "../../../components/Pills";
import {
  ACCESS_VIEWS,
  isAccessView,
  MEMBERSHIP_VIEWS,
  type AccessView,
  type MemberView,
} from "./views";

const FIRST_ACCESS_VIEW = "never";

function sayMeaning(view: MemberView): string | undefined {
  const { endingDays, lowSessions, absentDays } = MONTH_END;
  if (view === "ending")
    return t("members.meaning.ending", { days: endingDays });
  if (view === "low")
    return t("members.meaning.low", { sessions: lowSessions });
  if (view === "absent")
    return t("members.meaning.absent", { days: absentDays });
  return undefined;
}

type Props = {
  view: MemberView;
  counts: ReplyOf<typeof api.memberCounts> | undefined;
  onChange: (view: MemberView) => void;
};

/** The month-end views with their counts. Access opens a second line, of the ways in which people sign in. */
export function MemberFilters({ view, counts, onChange }: Props): ReactElement {
  const counted = MEMBERSHIP_VIEWS.filter(
    (one) => one !== "suspended" || one === view || !!counts?.suspended,
  ).map((one): [MemberView, string] => {
    const name = t(`members.show.${one}`);
    return [
      one,
      counts ? t("members.show.counted", { name, number: counts[one] }) : name,
    ];
  });
  const meaning = sayMeaning(view);
  return (
    <>
      <Pills<MemberView>
        filter
        label={t("members.show")}
        options={[
          ["all", t("members.show.all")],
          ...counted,
          [FIRST_ACCESS_VIEW, t("members.show.access")],
        ]}
        value={isAccessView(view) ? FIRST_ACCESS_VIEW : view}
        onChange={onChange}
      />
      {isAccessView(view) && (
        <Pills
          filter
          label={t("members.show.access")}
          options={(Object.keys(ACCESS_VIEWS) as AccessView[]).map(
            (one) => [one, t(`members.show.${one}`)] as const,
          )}
          value={view}
          onChange={onChange}
        />
      )}
      {!!meaning && <AppText kind="small">{meaning}</AppText>}
    </>
  );
}
