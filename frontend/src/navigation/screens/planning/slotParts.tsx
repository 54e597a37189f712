// What a member's page and a template class both need for fixed slots.
import {
  api,
  groupedBy,
  t,
  type Enrolment,
  type FixedSlot,
} from "@gym/contract";
import type { ReactElement } from "react";
import { confirm } from "../../../components/Confirmation";
import { IconButton } from "../../../components/IconButton";
import { RowGroup, SwitchRow } from "../../../components/Rows";
import { sentences } from "./consequences";

type RemoveProps = { slot: FixedSlot; label: string };

/** `label` is read out, and tells the slot from the others in its list. */
export function RemoveSlotButton({ slot, label }: RemoveProps): ReactElement {
  const ask = (): void =>
    confirm({
      title: t("planning.slot.removeTitle"),
      intro: t("planning.slot.removeIntro", { slot: label }),
      choices: [
        {
          label: t("planning.slot.remove"),
          look: "danger",
          run: (send) =>
            send(api.removeFixedSlot, { params: { id: slot.id } }).then(() =>
              t("planning.slot.removed"),
            ),
        },
      ],
    });
  return (
    <IconButton
      bare
      icon="close"
      label={t("planning.slot.removeNamed", { slot: label })}
      onPress={ask}
    />
  );
}

function sayEnrolments(enrolments: Enrolment[]): string {
  const count = enrolments.filter(({ why }) => !why).length;
  const missed = groupedBy(enrolments, ({ outcome, why }) => outcome + why);
  return sentences(
    count > 0
      ? t("planning.slot.books", { count })
      : t("planning.slot.booksNothing"),
    ...[...missed.values()].map((group) => {
      const { outcome, why } = group[0] ?? {};
      const names = [...new Set(group.map(({ fullName }) => fullName))];
      const key =
        outcome === "waitlisted"
          ? "planning.slot.waits"
          : "planning.slot.skips";
      return !!why && t(key, { names, why });
    }),
  );
}

type OfferProps = {
  value: boolean;
  /** What that would do, once the server has said. */
  enrolments: Enrolment[] | undefined;
  onChange: (value: boolean) => void;
};

/** Offers a new slot the weeks that are already out. */
export function PublishedWeeksOffer({
  enrolments,
  ...control
}: OfferProps): ReactElement {
  return (
    <RowGroup>
      <SwitchRow
        label={t("planning.slot.bookPublished")}
        detail={
          control.value
            ? enrolments && sayEnrolments(enrolments)
            : t("planning.slot.fromNextWeek")
        }
        {...control}
      />
    </RowGroup>
  );
}
