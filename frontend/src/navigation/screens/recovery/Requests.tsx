import { api, t, type MemberRequest } from "@gym/contract";
import { useState, type ReactElement } from "react";
import { Page } from "../../../components/Page";
import { Pills } from "../../../components/Pills";
import { Section } from "../../../components/Section";
import { EmptyState, Loaded, ShowMore } from "../../../components/States";
import { useGymClock } from "../../../hooks/useGymClock";
import { useOpenItemId } from "../../../hooks/useOpenItemId";
import { useServerPages } from "../../../hooks/useServer";
import { SettingsButton } from "../settings/SettingsButton";
import { RequestRow } from "./RequestRow";

type Kind = MemberRequest["kind"] | undefined;

export function Requests(): ReactElement {
  const { today } = useGymClock();
  const openId = useOpenItemId();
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
    [t("requests.toDecide"), pending, t("requests.nonePending")],
    [t("requests.history"), closed, t("requests.noneClosed")],
  ] as const;
  return (
    <Page
      tab
      wide
      label={
        pending.data
          ? t("requests.waiting", { count: pending.data.pendingCount })
          : t("requests.label")
      }
      title={t("requests.title")}
      actions={<SettingsButton />}
      pinned={
        <Pills<Kind>
          filter
          label={t("requests.kind")}
          options={[
            [undefined, t("requests.all")],
            ["recovery", t("requests.recoveries")],
            ["renewal", t("requests.renewals")],
          ]}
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
                items.map(
                  (request) =>
                    request && (
                      <RequestRow
                        open={request.id === openId}
                        key={request.id}
                        request={request}
                        today={today}
                      />
                    ),
                )
              )
            }
          </Loaded>
          <ShowMore pages={pages} />
        </Section>
      ))}
    </Page>
  );
}
