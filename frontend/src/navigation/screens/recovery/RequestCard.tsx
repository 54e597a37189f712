import type { MemberRequest } from "@gym/contract";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import {
  requestTitle,
  stageOf,
  storyOf,
  type RequestStage,
} from "./requestStory";
import { Card } from "../../../components/Card";
import { Across, Down } from "../../../components/Stacks";
import { Tag, type TagProps } from "../../../components/Tag";
import { Timeline } from "./Timeline";
import { Words } from "../../../components/AppText";

const STAGE_TAGS: Record<RequestStage, TagProps> = {
  pending: { label: "Pending" },
  approved: { label: "Approved", tone: "good" },
  queued: { label: "Waitlisted" },
  booked: { label: "Booked", tone: "good", glyph: "checkmark" },
  attended: { label: "Attended", tone: "good", glyph: "checkmark" },
  missed: { label: "Missed" },
  lapsed: { label: "Not used" },
  rejected: { label: "Rejected", tone: "danger" },
  withdrawn: { label: "Withdrawn" },
  expired: { label: "Expired" },
  revoked: { label: "Revoked", tone: "danger" },
};

export function StageTag({
  request,
}: {
  request: MemberRequest;
}): ReactElement {
  return <Tag {...STAGE_TAGS[stageOf(request)]} />;
}

export function Quoted({
  by,
  text,
}: {
  by?: string;
  text: string | null | false;
}): ReactElement | null {
  if (!text) return null;
  return (
    <Words kind="detail" colour="secondary" selectable style={styles.quote}>
      {by && `${by}: `}“{text}”
    </Words>
  );
}

type Props = {
  request: MemberRequest;
  forStaff?: boolean;
  children?: ReactNode;
};

export function RequestCard({
  request,
  forStaff = false,
  children,
}: Props): ReactElement {
  return (
    <Card testID="request">
      <Down gap={4}>
        <Across>
          <Words kind="heading" style={styles.title}>
            {requestTitle(request)}
          </Words>
          <StageTag request={request} />
        </Across>
        <Quoted
          by={forStaff ? "Member" : "You"}
          text={request.kind === "recovery" && request.note}
        />
        <Quoted by="The gym" text={request.reason} />
      </Down>
      <Timeline steps={storyOf(request, forStaff)} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  quote: { fontWeight: "400" },
});
