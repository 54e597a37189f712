import { daysApart, t, type MemberRequest } from "@gym/contract";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { HStack } from "../../../components/Stacks";
import { Tag } from "../../../components/Tag";
import { Tappable } from "../../../components/Tappable";
import { useColors } from "../../../theme/colors";
import { sayStamp } from "../../../utils/phrases";
import { sayAsked, sayQuoted } from "./phrases";
import { StageTag } from "./RequestCard";
import { requestTitle, sayAskedFor } from "./requestStory";

const ENDING_SOON = ["today", "tomorrow", "inTwoDays"] as const;

type Props = { request: MemberRequest; today: string };

function RowTag({ request, today }: Props): ReactElement | undefined {
  if (request.status !== "pending") return <StageTag request={request} />;
  if (request.kind !== "recovery") return undefined;
  const ending = ENDING_SOON[daysApart(today, request.answerBy)];
  return ending && <Tag tone="danger" label={t(`requests.ends.${ending}`)} />;
}

function linesOf({ request, today }: Props): (string | undefined)[] {
  const title = requestTitle(request);
  const recovery = request.kind === "recovery" ? request : undefined;
  const what = recovery ? t("requests.recovery", { dates: title }) : title;
  if (request.status === "pending") {
    const gymClass = recovery?.session ?? undefined;
    const wanted = gymClass && t("request.wanted", { gymClass });
    return [what, wanted, sayAsked(request, today)];
  }
  const last = request.timeline.at(-1);
  const stamp = last && sayStamp(last);
  return [what, sayAskedFor(request), stamp, sayQuoted(request.reason)];
}

/** One request in staff's list. `open` marks the one that is shown beside the list. */
export function RequestRow({
  open,
  ...props
}: Props & { open: boolean }): ReactElement {
  const navigation = useNavigation();
  const colors = useColors();
  const { id, memberName } = props.request;
  return (
    <Card flush style={open && { borderColor: colors.text }}>
      <Tappable
        aria-current={open}
        onPress={() => navigation.navigate("Decision", { id })}
        style={styles.row}
      >
        <HStack wrap gap={4}>
          <AppText kind="strong" style={styles.name}>
            {memberName}
          </AppText>
          <RowTag {...props} />
        </HStack>
        <AppText kind="small">
          {linesOf(props).filter(Boolean).join("\n")}
        </AppText>
      </Tappable>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { padding: 14, gap: 2 },
  name: { flexGrow: 1, flexShrink: 1 },
});
