import { sayClass, type MyClass } from "@gym/contract";
import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { Button } from "../../../components/Button";
import { ClassCard } from "../../../components/ClassCard";
import { Tag } from "../../../components/Tag";
import { useTakePlace } from "./useTakePlace";
import { placeTag } from "./placeTags";

type Props = {
  gymClass: MyClass;
  nowMs: number;
  /** The credit that the tap pays with, in place of a session. */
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
  const navigation = useNavigation();
  const take = useTakePlace(gymClass, onTaken);
  const tag = placeTag(gymClass, nowMs);
  const full = gymClass.freePlaces <= 0;
  const label = full
    ? "Waitlist"
    : creditId && namesCredit
      ? "Use make-up"
      : "Book";
  return (
    <ClassCard
      gymClass={gymClass}
      onPress={() => navigation.navigate("ClassDetail", { id: gymClass.id })}
      trailing={
        tag ? (
          <Tag {...tag} />
        ) : (
          <Button
            compact
            needsServer
            look={full ? "outline" : "main"}
            label={label}
            spoken={`${label} ${sayClass(gymClass)}`}
            pending={take.pending}
            onPress={() => take.run(creditId)}
          />
        )
      }
    />
  );
});
