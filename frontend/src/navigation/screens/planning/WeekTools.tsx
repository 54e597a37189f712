import { laterDay, t, type Week } from "@gym/contract";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Button } from "../../../components/Button";
import { Row, RowGroup } from "../../../components/Rows";
import { Sheet } from "../../../components/Sheet";
import { HStack } from "../../../components/Stacks";
import { openSheet, useCloseSheet } from "../../../context/sheets";
import { useGymClock } from "../../../hooks/useGymClock";
import { AnnounceSheet } from "./AnnounceSheet";
import { AddClassSheet } from "./ClassSheet";
import { ClosureSheet } from "./ClosureSheet";
import { SubstitutionSheet } from "./SubstitutionSheet";

type Tool = { label: string; main?: boolean; run: () => void };

function MoreSheet({ tools }: { tools: Tool[] }): ReactElement {
  const close = useCloseSheet();
  const use = (tool: Tool) => (): void => {
    close();
    tool.run();
  };
  return (
    <Sheet
      title={t("planning.week.more")}
      footer={<Button look="quiet" label={t("common.close")} onPress={close} />}
    >
      <RowGroup>
        {tools.map((tool) => (
          <Row key={tool.label} label={tool.label} onPress={use(tool)} />
        ))}
      </RowGroup>
    </Sheet>
  );
}

type Props = {
  monday: string;
  week: Week | undefined;
  /** Which tools there is room to give a button. The others are under More. */
  buttons: "all" | "everyday" | "none";
};

export function WeekTools({ monday, week, buttons }: Props): ReactElement {
  const navigation = useNavigation();
  const day = laterDay(useGymClock().today, monday);
  const everyday: Tool[] = [
    {
      label: t("planning.template.title"),
      run: () => navigation.navigate("Template"),
    },
  ];
  if (week)
    everyday.push({
      label: t("planning.class.add"),
      main: week.status === "published",
      run: () => openSheet(<AddClassSheet week={week} />),
    });
  const rare: Tool[] = [
    {
      label: t("planning.announce.title"),
      run: () => openSheet(<AnnounceSheet />),
    },
    {
      label: t("planning.substitute.title"),
      run: () => openSheet(<SubstitutionSheet day={day} weekId={week?.id} />),
    },
    {
      label: t("planning.closure.title"),
      run: () => openSheet(<ClosureSheet day={day} />),
    },
  ];
  // In a wide window the side rail leads there.
  const insights: Tool = {
    label: t("tab.insights"),
    run: () => navigation.navigate("Insights"),
  };
  const more = (tools: Tool[]): Tool => ({
    label: t("planning.week.more"),
    run: () => openSheet(<MoreSheet tools={tools} />),
  });
  const mainFirst = [...everyday].reverse();
  const shown = {
    all: [...rare, ...everyday],
    everyday: [...mainFirst, more([...rare, insights])],
    none: [more([...mainFirst, ...rare])],
  }[buttons];
  return (
    <HStack wrap>
      {shown.map(({ label, main, run }) => (
        <Button
          key={label}
          compact
          needsServer={main}
          look={main ? "main" : "outline"}
          label={label}
          onPress={run}
        />
      ))}
    </HStack>
  );
}
