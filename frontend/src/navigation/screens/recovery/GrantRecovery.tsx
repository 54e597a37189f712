import { api, type DayRange } from "@gym/contract";
import type { StaticScreenProps } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { call } from "../../../api/call";
import { Button } from "../../../components/Button";
import { Page } from "../../../components/Page";
import { RangeField } from "./RangeField";
import { useGymClock } from "../../../hooks/useGymClock";
import { useServer } from "../../../hooks/useServer";
import { useWrite } from "../../../hooks/useWrite";
import { presetRange } from "./recoveryRanges";
import { ReasonField } from "./ReasonField";
import { useGrant } from "./useGrant";
import { useLeaveGuard } from "../../useLeaveGuard";

/** For a member who asks at the desk. */
export function GrantRecovery({
  route: { params },
}: StaticScreenProps<{ id: string }>): ReactElement {
  const { today } = useGymClock();
  const member = useServer(api.member, { params }).data;
  const membership = member?.membership ?? null;
  const [chosen, setChosen] = useState<DayRange>();
  const [reason, setReason] = useState("");
  const range = chosen ?? presetRange("This week", membership, today);
  const { terms, possible, panel, summary } = useGrant(params.id, range);
  const leave = useLeaveGuard(reason !== "");
  const grant = useWrite(() =>
    call(api.grantRecovery, { params, body: { ...terms, reason } })
      .then(leave)
      .then(() => "Recovery session granted"),
  );
  const footer = (
    <>
      {summary}
      <Button
        needsServer
        label="Grant recovery"
        disabled={!possible}
        pending={grant.pending}
        onPress={() => grant.run()}
      />
    </>
  );
  return (
    <Page
      label="Grant a recovery session"
      title={member?.fullName ?? "Member"}
      footer={footer}
    >
      <RangeField
        label="When"
        value={range}
        membership={membership}
        today={today}
        onChange={setChosen}
      />
      {panel}
      <ReasonField value={reason} onChange={setReason} />
    </Page>
  );
}
