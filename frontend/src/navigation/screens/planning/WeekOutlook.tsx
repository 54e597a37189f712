// What Week says beyond the week in view: what a new gym has left to do, and how far ahead members can book.
import { api, t, weekRange, type Outlook } from "@gym/contract";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { Callout } from "../../../components/Callout";
import { Icon } from "../../../components/Icon";
import { Row, RowGroup } from "../../../components/Rows";
import { Section } from "../../../components/Section";
import { HStack } from "../../../components/Stacks";
import { openSheet } from "../../../context/sheets";
import { useServer } from "../../../hooks/useServer";
import { AutoPublishSheet } from "./AutoPublishRow";
import { sentences } from "./consequences";
import { GymIdentitySheet } from "./GymIdentitySheet";

const STEPS = ["gym", "template", "members", "week"] as const;

export function SetUpList({ setUp }: Outlook): ReactElement | null {
  const navigation = useNavigation();
  const left = STEPS.filter((step) => !setUp[step]).length;
  const settings = useServer(api.settings, {}, { enabled: left > 0 }).data;
  if (left === 0) return null;
  const actions = {
    gym:
      settings && (() => openSheet(<GymIdentitySheet settings={settings} />)),
    template: () => navigation.navigate("Template"),
    members: () => navigation.navigate("StaffTabs", { screen: "Members" }),
    // Its buttons are on this screen, under the list.
    week: undefined,
  };
  return (
    <Section
      label={t("planning.setUp.list")}
      aside={t("planning.setUp.left", { count: left })}
    >
      <RowGroup>
        {STEPS.map((step) => (
          <Row
            key={step}
            label={t(`planning.setUp.${step}`)}
            detail={setUp[step] ? t("common.done") : undefined}
            trailing={
              setUp[step] ? (
                <Icon name="checkmark-circle" color="good" />
              ) : undefined
            }
            onPress={setUp[step] ? undefined : actions[step]}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

type Props = Outlook & { monday: string; onShow: (monday: string) => void };

/** Staff are warned of a missing week wherever they are looking, except on that week itself. */
export function MissingWeek({
  missingWeek,
  setUp,
  monday,
  onShow,
}: Props): ReactElement | null {
  if (!missingWeek || !setUp.week || missingWeek === monday) return null;
  return (
    <Callout
      tone="news"
      text={t("planning.week.missing", { range: weekRange(missingWeek) })}
    >
      <HStack wrap>
        <Button
          compact
          label={t("planning.week.planIt")}
          onPress={() => onShow(missingWeek)}
        />
        <Button
          compact
          look="outline"
          label={t("planning.auto.title")}
          onPress={() => openSheet(<AutoPublishSheet />)}
        />
      </HStack>
    </Callout>
  );
}

export function PublishedUntil({
  publishedUntil,
  nextPublishing,
}: Outlook): ReactElement | null {
  const text = sentences(
    !!publishedUntil &&
      t("planning.week.publishedUntil", { day: publishedUntil }),
    !!nextPublishing &&
      t("planning.week.nextGoesOut", { when: nextPublishing }),
  );
  return text ? <AppText kind="small">{text}</AppText> : null;
}
