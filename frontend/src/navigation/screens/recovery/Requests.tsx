import { api, daysApart, type MemberRequest } from "@gym/contract";
import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { ItemCard } from "../../../components/ItemCard";
import { Page } from "../../../components/Page";
import { Pills } from "../../../components/Pills";
import { StageTag } from "./RequestCard";
import { Section } from "../../../components/Section";
import { EmptyState, Loaded, ShowMore } from "../../../components/States";
import { Tag } from "../../../components/Tag";
import { useGymClock } from "../../../hooks/useGymClock";
import { useServerPages } from "../../../hooks/useServer";
import { sayDaysAgo, sayStamp } from "../../../utils/phrases";
import { requestTitle } from "./requestStory";
import { SettingsButton } from "../settings/SettingsButton";

type Kind = MemberRequest["kind"] | undefined;

const KINDS: [Kind, string][] = [
  [undefined, "All"],
  ["recovery", "Recoveries"],
  ["renewal", "Renewals"],
];
const ENDING_SOON = ["Ends today", "Ends tomorrow", "Ends in 2 days"];

function Entry({
  request,
  today,
}: {
  request: MemberRequest;
  today: string;
}): ReactElement {
  const navigation = useNavigation();
  const last = request.timeline.at(-1);
  const what =
    request.kind === "recovery"
      ? `Recovery, ${requestTitle(request)}`
      : requestTitle(request);
  const card = {
    title: request.memberName,
    onPress: () => navigation.navigate("Decision", { id: request.id }),
  };
  if (request.status !== "pending") {
    const lines = [
      what,
      last && sayStamp(last),
      request.reason && `“${request.reason}”`,
    ];
    return (
      <ItemCard
        {...card}
        detail={lines.filter(Boolean).join("\n")}
        trailing={<StageTag request={request} />}
      />
    );
  }
  const ending =
    request.kind === "recovery" &&
    ENDING_SOON[daysApart(today, request.toDate)];
  return (
    <ItemCard
      {...card}
      detail={`${what}\nAsked ${sayDaysAgo(last?.localDate ?? today, today)}`}
      trailing={ending && <Tag tone="danger" label={ending} />}
    />
  );
}

export function Requests(): ReactElement {
  const { today } = useGymClock();
  const [kind, setKind] = useState<Kind>();
  const pending = useServerPages(
    api.requests,
    { query: { status: "pending", kind } },
    { keepPrevious: true },
  );
  const closed = useServerPages(
    api.requests,
    { query: { status: "closed", kind, limit: 10 } },
    { keepPrevious: true },
  );
  const sections = [
    ["To decide, oldest first", pending, "Nothing to decide"],
    ["History", closed, "Decided requests will show here"],
  ] as const;
  return (
    <Page
      tab
      label={
        pending.data
          ? `${pending.data.pendingCount} waiting`
          : "Recoveries and renewals"
      }
      title="Requests"
      actions={<SettingsButton />}
      pinned={
        <Pills
          filter
          label="Kind"
          options={KINDS}
          value={kind}
          onChange={setKind}
        />
      }
    >
      {sections.map(([label, pages, empty]) => (
        <Section key={label} label={label}>
          <Loaded query={pages}>
            {({ items }) =>
              items.length === 0 ? (
                <EmptyState text={empty} />
              ) : (
                items.map((request) => (
                  <Entry key={request.id} request={request} today={today} />
                ))
              )
            }
          </Loaded>
          <ShowMore pages={pages} />
        </Section>
      ))}
    </Page>
  );
}
