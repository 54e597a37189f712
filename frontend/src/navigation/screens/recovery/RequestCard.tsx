import { t, type MemberRequest } from "@gym/contract";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { HStack, VStack } from "../../../components/Stacks";
import { Tag, type TagProps } from "../../../components/Tag";
import { Tappable } from "../../../components/Tappable";
import { RequestDetails } from "./RequestDetails";
import {
  requestTitle,
  sayAskedFor,
  stageOf,
  storyOf,
  type RequestStage,
} from "./requestStory";
import { Timeline } from "./Timeline";

const STAGE_LOOKS: Partial<Record<RequestStage, Omit<TagProps, "label">>> = {
  approved: { tone: "good" },
  booked: { tone: "good", icon: "checkmark" },
  attended: { tone: "good", icon: "checkmark" },
  rejected: { tone: "danger" },
  revoked: { tone: "danger" },
};

export function StageTag({
  request,
}: {
  request: MemberRequest;
}): ReactElement {
  const stage = stageOf(request);
  return <Tag label={t(`request.stage.${stage}`)} {...STAGE_LOOKS[stage]} />;
}

type Props = {
  request: MemberRequest;
  forStaff?: boolean;
  /** Marks an answer that the member has not seen before. */
  fresh?: boolean;
  /** A tap anywhere on the card but its buttons. */
  onPress?: () => void;
  /** Buttons. */
  children?: ReactNode;
};

export function RequestCard({
  request,
  forStaff = false,
  fresh,
  onPress,
  children,
}: Props): ReactElement {
  const askedFor = sayAskedFor(request);
  return (
    <Card testID="request">
      {onPress && (
        <Tappable
          aria-label={t("request.open", { title: requestTitle(request) })}
          onPress={onPress}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={[styles.story, onPress && styles.seeThrough]}>
        <VStack gap={4}>
          <HStack wrap>
            <AppText kind="heading" style={styles.title}>
              {requestTitle(request)}
            </AppText>
            {fresh && <Tag tone="news" label={t("request.new")} />}
            <StageTag request={request} />
          </HStack>
          {!!askedFor && <AppText kind="small">{askedFor}</AppText>}
          <RequestDetails request={request} forStaff={forStaff} />
        </VStack>
        <Timeline steps={storyOf(request, forStaff)} />
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  story: { gap: 12 },
  // The card's tap target lies behind its text and buttons, because a button cannot hold other buttons.
  seeThrough: { pointerEvents: "none" },
  title: { flexGrow: 1, flexShrink: 1 },
});
