import { saySlot, t, type Identity, type ImportRow } from "@gym/contract";
import type { ReactElement } from "react";
import { ItemCard } from "../../../../components/ItemCard";
import { Pills } from "../../../../components/Pills";
import { VStack } from "../../../../components/Stacks";
import { Tag } from "../../../../components/Tag";
import type { Tone } from "../../../../theme/colors";
import { joined } from "../../../../utils/phrases";

const TONES: Record<ImportRow["action"], Tone> = {
  create: "good",
  update: "news",
  reissue: "news",
  skip: "neutral",
};

function sayMembership(row: ImportRow): string {
  if (!row.endDate) return t("members.status.none");
  return joined(
    row.suspended && t("members.status.suspended"),
    row.plan,
    t("members.until", { day: row.endDate }),
    !row.unlimited && t("common.sessions", { count: row.sessionsLeft ?? 0 }),
  );
}

type Props = {
  row: ImportRow;
  identity: Identity | undefined;
  onIdentify: (identity: Identity) => void;
};

export function RowCard({ row, identity, onIdentify }: Props): ReactElement {
  const lines = [
    joined(row.email, row.phone),
    row.action === "create" && sayMembership(row),
    joined(...row.fixedSlots.map(saySlot)),
    row.remark,
  ];
  return (
    <VStack>
      <ItemCard
        title={row.fullName}
        detail={lines.filter(Boolean).join("\n")}
        trailing={
          <Tag
            label={t(`members.import.action.${row.action}`)}
            tone={TONES[row.action]}
          />
        }
      />
      {row.doubtful && (
        <Pills<Identity | undefined>
          label={t("members.import.who", {
            name: row.fullName,
            line: row.line,
          })}
          options={[
            ["same", t("members.import.same")],
            ["different", t("members.import.different")],
          ]}
          value={identity}
          onChange={(chosen) => chosen && onIdentify(chosen)}
        />
      )}
    </VStack>
  );
}
