import {
  IMPORT_FIELDS,
  t,
  type ColumnUse,
  type ImportLayout,
} from "@gym/contract";
import type { ReactElement } from "react";
import { Button } from "../../../../components/Button";
import { Pills } from "../../../../components/Pills";
import { Row, RowGroup } from "../../../../components/Rows";
import { Section } from "../../../../components/Section";
import { Sheet } from "../../../../components/Sheet";
import { openSheet, useCloseSheet } from "../../../../context/sheets";

type Column = ImportLayout["columns"]["all"][number];

const saySample = ({ sample }: Column): string =>
  sample
    ? t("members.import.example", { sample })
    : t("members.import.noValues");

function ColumnSheet({
  column,
  onChoose,
}: {
  column: Column;
  onChoose: (use: ColumnUse) => void;
}): ReactElement {
  const close = useCloseSheet();
  return (
    <Sheet
      title={column.heading}
      intro={saySample(column)}
      footer={
        <Button look="quiet" label={t("common.cancel")} onPress={close} />
      }
    >
      <Pills
        label={t("members.import.useAs")}
        options={[...IMPORT_FIELDS, "ignored" as const].map(
          (use) => [use, t(`members.field.${use}`)] as const,
        )}
        value={column.use}
        onChange={(use) => {
          onChoose(use);
          close();
        }}
      />
    </Sheet>
  );
}

type Props = {
  columns: ImportLayout["columns"];
  onChoose: (position: number, use: ColumnUse) => void;
};

export function Columns({ columns, onChoose }: Props): ReactElement {
  return (
    <Section
      label={t("members.import.columns")}
      aside={t("members.import.columnsCount", {
        used: columns.used.length,
        ignored: columns.ignored.length,
      })}
    >
      <RowGroup>
        {columns.all.map(
          (column, position) =>
            !!column.heading && (
              <Row
                key={position}
                label={column.heading}
                detail={saySample(column)}
                value={t(`members.field.${column.use}`)}
                onPress={() =>
                  openSheet(
                    <ColumnSheet
                      column={column}
                      onChoose={(use) => onChoose(position, use)}
                    />,
                  )
                }
              />
            ),
        )}
      </RowGroup>
    </Section>
  );
}
