import {
  api,
  ROLES,
  sayDay,
  t,
  type AccountAction,
  type AccountEvent,
} from "@gym/contract";
import type { ReactElement } from "react";
import { Row, RowGroup } from "../../../components/Rows";
import { Section } from "../../../components/Section";
import { Loaded, ShowMore } from "../../../components/States";
import { useServerPages } from "../../../hooks/useServer";
import { sayStamp } from "../../../utils/phrases";

const OF_DATES: AccountAction[] = [
  "start_date_changed",
  "end_date_changed",
  "renewed",
  "extended",
  "extension_taken_back",
  "paused",
  "pause_changed",
  "pause_removed",
];

function sayValue(action: AccountAction, value: string | null): string {
  if (!value) return t("history.nothing");
  // A pause is stored as its first and last day, with a slash between them.
  if (OF_DATES.includes(action))
    return value
      .split("/")
      .map((day) => sayDay(day, "full"))
      .join(" – ");
  const role =
    action.startsWith("made_") && ROLES.find((known) => known === value);
  return role ? t(`role.${role}`) : value;
}

function sayValues({ action, from, to }: AccountEvent): string | undefined {
  if (from === null && to === null) return undefined;
  return t("history.change", {
    from: sayValue(action, from),
    to: sayValue(action, to),
  });
}

type Props = { memberId: string };

/** Who changed an account and when, with what each value was and became. */
export function AccountHistory({ memberId }: Props): ReactElement {
  const events = useServerPages(api.accountHistory, {
    params: { id: memberId },
    query: { limit: 8 },
  });
  return (
    <Section label={t("history.account")}>
      <Loaded query={events}>
        {({ items }) => (
          <RowGroup>
            {items.map((event) => (
              <Row
                key={event.seq}
                label={t(`history.${event.action}`)}
                detail={[sayValues(event), sayStamp(event)]
                  .filter(Boolean)
                  .join("\n")}
              />
            ))}
          </RowGroup>
        )}
      </Loaded>
      <ShowMore pages={events} />
    </Section>
  );
}
