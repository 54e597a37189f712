import { api, t, type PersonToRing } from "@gym/contract";
import { keepPreviousData } from "@tanstack/react-query";
import { useDeferredValue, useState, type ReactElement } from "react";
import { Button } from "../../../components/Button";
import { Callout } from "../../../components/Callout";
import { Field, VERBATIM } from "../../../components/Field";
import { Pills } from "../../../components/Pills";
import { Row, RowGroup } from "../../../components/Rows";
import { Sheet } from "../../../components/Sheet";
import { EmptyState, Loaded } from "../../../components/States";
import { useCloseSheet } from "../../../context/sheets";
import { useCan } from "../../../hooks/useCan";
import { useGymClock } from "../../../hooks/useGymClock";
import { useServer } from "../../../hooks/useServer";
import { useSheetWrite } from "../../../hooks/useSheetWrite";
import { sayMemberLine } from "../members/phrases";
import { useMemberSearch } from "../members/useMemberSearch";

type Candidate = PersonToRing & { detail?: string };

type SearchProps = {
  id: string;
  children: (people: Candidate[]) => ReactElement;
};

function MemberSearch({ id, children }: SearchProps): ReactElement {
  const { today } = useGymClock();
  const { box, members } = useMemberSearch({ notInClass: id, limit: 8 });
  return (
    <>
      {box}
      <Loaded query={members}>
        {({ items }) =>
          children(
            items.map((member) => ({
              memberId: member.id,
              fullName: member.fullName,
              detail: sayMemberLine(member, today),
            })),
          )
        }
      </Loaded>
    </>
  );
}

/** A coach's search, which knows nothing but names. */
function NameSearch({ id, children }: SearchProps): ReactElement {
  const [typed, setTyped] = useState("");
  const search = useDeferredValue(typed.trim());
  const names = useServer(
    api.walkIns,
    { params: { id }, query: { search } },
    { placeholderData: keepPreviousData },
  );
  return (
    <>
      <Field
        unlabelled
        label={t("roster.search")}
        placeholder={t("roster.searchByName")}
        {...VERBATIM}
        maxLength={100}
        value={typed}
        onChange={setTyped}
      />
      <Loaded query={names}>{({ items }) => children(items)}</Loaded>
    </>
  );
}

type Props = {
  id: string;
  /** The class is full, so the person joins its waitlist. */
  queues: boolean;
};

export function BookSomeoneSheet({ id, queues }: Props): ReactElement {
  const close = useCloseSheet();
  const Search = useCan("manageMembers") ? MemberSearch : NameSearch;
  const mayPassLimits = useCan("manageRosters") && !queues;
  const [withCredit, setWithCredit] = useState(false);

  const add = useSheetWrite(
    async (person: Candidate & { pastLimits?: boolean }, send) => {
      const { memberId, fullName: name, pastLimits } = person;
      const [params, body] = [{ id }, { memberId, withCredit }];
      if (queues) {
        const { waitlistEntry } = await send(api.queueFor, { params, body });
        if (waitlistEntry)
          return t("roster.isWaiting", {
            name,
            position: waitlistEntry.position,
          });
      } else {
        await send(api.bookFor, { params, body: { ...body, pastLimits } });
      }
      return t("roster.isBooked", { name });
    },
  );
  const { failure, failedWith, pendingWith } = add;

  const footer = (
    <>
      {failure && failedWith && (
        <Callout
          text={t("roster.refusedFor", {
            name: failedWith.fullName,
            why: failure.message,
          })}
        >
          {mayPassLimits && failure.is("WEEKLY_LIMIT", "UPCOMING_LIMIT") && (
            <Button
              compact
              look="outline"
              label={t("roster.pastLimit")}
              onPress={() => add.run({ ...failedWith, pastLimits: true })}
            />
          )}
        </Callout>
      )}
      <Button
        look="quiet"
        label={t("common.cancel")}
        disabled={!!pendingWith}
        onPress={close}
      />
    </>
  );

  return (
    <Sheet
      title={t(queues ? "roster.addToWaitlist" : "roster.bookSomeone")}
      intro={t("roster.toldAtOnce")}
      footer={footer}
    >
      <Pills
        label={t("roster.payWith")}
        options={[
          [false, t("roster.payWithMembership")],
          [true, t("booking.payment.credit")],
        ]}
        value={withCredit}
        onChange={setWithCredit}
      />
      <Search id={id}>
        {(people) =>
          people.length === 0 ? (
            <EmptyState text={t("roster.noMatch")} />
          ) : (
            <RowGroup>
              {people.map((person) => (
                <Row
                  key={person.memberId}
                  label={person.fullName}
                  detail={
                    pendingWith?.memberId === person.memberId
                      ? t("roster.working")
                      : person.detail
                  }
                  onPress={() => add.run(person)}
                />
              ))}
            </RowGroup>
          )
        }
      </Search>
    </Sheet>
  );
}
