import { t, type MyClass } from "@gym/contract";
import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { Button } from "../../../components/Button";
import { ClassCard } from "../../../components/ClassCard";
import { Tag } from "../../../components/Tag";
import { useLocaleKey } from "../../../context/language";
import { hasStarted } from "../../../utils/classTimes";
import { placeTag } from "./placeTags";
import { useTakePlace } from "./useTakePlace";
import { useWaitlistTerms } from "./useWaitlistTerms";

type Props = {
  gymClass: MyClass;
  nowMs: number;
  /** The make-up that pays, both for the tap and on the class's own page. */
  creditId?: string;
  /** Says on the button that it spends a make-up, where the screen does not. */
  namesCredit?: boolean;
  onTaken?: () => void;
};

export const BookableCard = memo(function BookableCard({
  gymClass,
  nowMs,
  creditId,
  namesCredit,
  onTaken,
}: Props): ReactElement {
  useLocaleKey();
  const navigation = useNavigation();
  const take = useTakePlace(gymClass, onTaken);
  const { id, status, freePlaces, waitlistEntry } = gymClass;
  const open = status !== "cancelled" && !hasStarted(gymClass, nowMs);
  const offered =
    useWaitlistTerms().placeOffered(gymClass) && open && !!waitlistEntry;
  const tag = offered ? undefined : placeTag(gymClass, nowMs);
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
      remark={open && take.overlapped && t("booking.overlaps", take.overlapped)}
      onPress={() =>
        navigation.navigate("ClassDetail", creditId ? { id, creditId } : { id })
      }
      trailing={
        tag ? (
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
});
