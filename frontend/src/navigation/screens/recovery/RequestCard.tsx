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
import { HStack, VStack } from "../../../components/Stacks";
import { Tag, type TagProps } from "../../../components/Tag";
import { Timeline } from "./Timeline";
import { AppText } from "../../../components/AppText";

const STAGE_TAGS: Record<RequestStage, TagProps> = {
  pending: { label: "Pending" },
  approved: { label: "Approved", tone: "good" },
  queued: { label: "Waitlisted" },
  booked: { label: "Booked", tone: "good", icon: "checkmark" },
  attended: { label: "Attended", tone: "good", icon: "checkmark" },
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
    <AppText kind="detail" color="secondary" selectable style={styles.quote}>
      {by && `${by}: `}“{text}”
    </AppText>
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
      <VStack gap={4}>
        <HStack>
          <AppText kind="heading" style={styles.title}>
            {requestTitle(request)}
          </AppText>
          <StageTag request={request} />
        </HStack>
        <Quoted
          by={forStaff ? "Member" : "You"}
          text={request.kind === "recovery" && request.note}
        />
        <Quoted by="The gym" text={request.reason} />
      </VStack>
      <Timeline steps={storyOf(request, forStaff)} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  quote: { fontWeight: "400" },
});
