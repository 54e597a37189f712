import { api, MINUTE_MS, sayWhen, t, type TimeZoneChoice } from "@gym/contract";
import { useState, type ReactElement } from "react";
import { Button } from "../../../components/Button";
import { Field, PickerField, VERBATIM } from "../../../components/Field";
import { Row, RowGroup } from "../../../components/Rows";
import { Sheet } from "../../../components/Sheet";
import { EmptyState, Loaded } from "../../../components/States";
import { openSheet, useCloseSheet } from "../../../context/sheets";
import type { FieldControl } from "../../../hooks/useForm";
import { useGymClock } from "../../../hooks/useGymClock";
import { useServer } from "../../../hooks/useServer";
import { joined } from "../../../utils/phrases";

const MOST_SHOWN = 30;

const wordsOf = (text: string): string[] =>
  text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase()
    .split(/[\s/_-]+/)
    .filter(Boolean);

/** By city, region, the name of its time or that name's initials, so that "EST" finds New York. */
function matches({ id, name }: TimeZoneChoice, search: string): boolean {
  const initials = wordsOf(name).map((word) => word[0]);
  const words = [...wordsOf(`${id} ${name}`), initials.join("")];
  return wordsOf(search).every((typed) =>
    words.some((word) => word.startsWith(typed)),
  );
}

/** The clock on the wall there, which is the surest sign of the right zone. */
function sayNowIn({ utcOffsetMinutes }: TimeZoneChoice, nowMs: number): string {
  const wall = new Date(nowMs + utcOffsetMinutes * MINUTE_MS).toISOString();
  return sayWhen({
    localDate: wall.slice(0, 10),
    localTime: wall.slice(11, 16),
  });
}

function TimeZoneSheet({
  value,
  onChange,
}: FieldControl<string>): ReactElement {
  const close = useCloseSheet();
  const { nowMs } = useGymClock();
  const [search, setSearch] = useState("");
  const pick = (id: string) => (): void => {
    onChange(id);
    close();
  };
  return (
    <Sheet
      title={t("planning.gym.zone")}
      footer={
        <Button look="quiet" label={t("common.cancel")} onPress={close} />
      }
    >
      <Field
        label={t("planning.gym.zoneSearch")}
        hint={t("planning.gym.zoneSearchHint")}
        {...VERBATIM}
        value={search}
        onChange={setSearch}
      />
      <Loaded query={useServer(api.timeZones, {})}>
        {({ items }) => {
          // Before a search, the zones of the region that is chosen now.
          const wanted = search.trim() || (value.split("/")[0] ?? "");
          const found = items.filter((zone) => matches(zone, wanted));
          if (found.length === 0)
            return <EmptyState text={t("planning.gym.zoneNotFound")} />;
          return (
            <RowGroup>
              {found.slice(0, search ? undefined : MOST_SHOWN).map((zone) => (
                <Row
                  key={zone.id}
                  label={zone.id.replaceAll("_", " ")}
                  detail={joined(sayNowIn(zone, nowMs), zone.name)}
                  onPress={pick(zone.id)}
                />
              ))}
            </RowGroup>
          );
        }}
      </Loaded>
    </Sheet>
  );
}

export function TimeZoneField(control: FieldControl<string>): ReactElement {
  const { nowMs } = useGymClock();
  const zone = useServer(api.timeZones, {}).data?.items.find(
    ({ id }) => id === control.value,
  );
  return (
    <PickerField
      label={t("planning.gym.zone")}
      text={control.value}
      icon="globe-outline"
      hint={zone && t("planning.gym.nowThere", { now: sayNowIn(zone, nowMs) })}
      error={control.error}
      onPress={() => openSheet(<TimeZoneSheet {...control} />)}
    />
  );
}
