import { api, type Member } from "@gym/contract";
import { useMutation } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { call } from "../../../api/call";
import { Button } from "../../../components/Button";
import { Callout } from "../../../components/Callout";
import { Pills } from "../../../components/Pills";
import { Row, RowGroup } from "../../../components/Rows";
import { Sheet } from "../../../components/Sheet";
import { EmptyState, Loaded } from "../../../components/States";
import { useCloseSheet } from "../../../context/sheets";
import { useGymClock } from "../../../hooks/useGymClock";
import { makeChange } from "../../../hooks/useWrite";
import { sayMemberLine } from "../members/phrases";
import { useMemberSearch } from "../members/useMemberSearch";

const PAYMENTS = [
  [false, "A session"],
  [true, "A make-up"],
] as const;

export function BookSomeoneSheet({
  id,
  bookedIds,
}: {
  id: string;
  bookedIds: string[];
}): ReactElement {
  const close = useCloseSheet();
  const { box, members } = useMemberSearch({
    role: "member",
    limit: 8 + Math.min(bookedIds.length, 100),
  });
  const { today } = useGymClock();
  const [withCredit, setWithCredit] = useState(false);
  const book = useMutation({
    mutationFn: (member: Member) =>
      makeChange(() =>
        call(api.bookFor, {
          params: { id },
          body: { memberId: member.id, withCredit },
        }).then(() => `${member.fullName} is booked`),
      ),
    onSuccess: close,
  });
  const footer = (
    <>
      <Callout
        text={book.error && `${book.variables.fullName}: ${book.error.message}`}
      />
      <Button look="quiet" label="Cancel" onPress={close} />
    </>
  );
  return (
    <Sheet title="Book someone" intro="They are told at once." footer={footer}>
      <Pills
        label="They pay with"
        options={PAYMENTS}
        value={withCredit}
        onChange={setWithCredit}
      />
      {box}
      <Loaded query={members}>
        {({ items }) => {
          const active = items.filter(
            (member) => member.active && !bookedIds.includes(member.id),
          );
          if (active.length === 0)
            return (
              <EmptyState text="Nobody matches who is active and not yet booked" />
            );
          return (
            <RowGroup>
              {active.map((member) => (
                <Row
                  key={member.id}
                  label={member.fullName}
                  detail={
                    book.isPending && book.variables.id === member.id
                      ? "Booking…"
                      : sayMemberLine(member, today)
                  }
                  onPress={() => book.isPending || book.mutate(member)}
                />
              ))}
            </RowGroup>
          );
        }}
      </Loaded>
    </Sheet>
  );
}
