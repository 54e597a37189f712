import { t, type MyClass } from "@gym/contract";
import { useNavigation } from "@react-navigation/native";
import isEqual from "fast-deep-equal";
import { memo, type ReactElement } from "react";
import { Button } from "../../../components/Button";
import { ClassCard } from "../../../components/ClassCard";
import { Tag } from "../../../components/Tag";
import { useLocaleKey } from "../../../context/language";
import type { Prospect } from "./useProspect";
import { useTakePlace } from "./useTakePlace";

type Props = {
  gymClass: MyClass;
  prospect: Prospect;
  /** The make-up that pays, both for the tap and on the class's own page. */
  creditId?: string;
  /** Says on the button that it spends a make-up, where the screen does not. */
  namesCredit?: boolean;
  onTaken?: () => void;
};

/** A week has dozens of these, so each is drawn again only when what it shows has changed. */
export const BookableCard = memo(function BookableCard({
  gymClass,
  prospect,
  creditId,
  namesCredit,
  onTaken,
}: Props): ReactElement {
  useLocaleKey();
  const navigation = useNavigation();
  const take = useTakePlace(gymClass, prospect, onTaken);
  const { id, freePlaces } = gymClass;
  const { tag, offered, overlapped } = prospect;
  const full = freePlaces <= 0;
  const label = t(
    full
      ? "booking.waitlist"
      : creditId && namesCredit
        ? "booking.useMakeUp"
        : "booking.book",
  );
  return (
    <ClassCard
      gymClass={gymClass}
      remark={overlapped && t("booking.overlaps", overlapped)}
      onPress={() =>
        navigation.navigate("ClassDetail", creditId ? { id, creditId } : { id })
      }
      trailing={
        tag && !offered ? (
          <Tag {...tag} />
        ) : (
          <Button
            compact
            needsServer
            look={full ? "outline" : "main"}
            label={label}
            spoken={t("booking.actionFor", { action: label, gymClass })}
            pending={take.pending}
            onPress={() => take.run(creditId)}
          />
        )
      }
    />
  );
}, isEqual);
