import { api, sayWhen, t, type GymClass } from "@gym/contract";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Row, RowGroup } from "../../../components/Rows";
import { Section } from "../../../components/Section";
import { EmptyState, Loaded } from "../../../components/States";
import { bookedClasses, UPCOMING } from "../../../context/deviceSync";
import { useServer } from "../../../hooks/useServer";
import { joined } from "../../../utils/phrases";

/** Each leads to its roster, where the member can be taken off. */
export function ComingClassesSection({
  memberId,
}: {
  memberId: string;
}): ReactElement {
  const navigation = useNavigation();
  const query = useServer(api.memberBookings, {
    params: { id: memberId },
    ...UPCOMING,
  });
  const row = (gymClass: GymClass, status?: string): ReactElement => (
    <Row
      key={gymClass.id}
      label={gymClass.name}
      value={joined(sayWhen(gymClass), status)}
      onPress={() => navigation.navigate("Roster", { id: gymClass.id })}
    />
  );
  return (
    <Section label={t("memberPage.coming")}>
      <Loaded query={query}>
        {(held) => {
          const rows = [
            ...bookedClasses(held)
              .reverse()
              .map((gymClass) => row(gymClass)),
            ...held.waitlistEntries.map(({ session, position }) =>
              row(session, t("memberPage.waitlisted", { position })),
            ),
          ];
          return rows.length > 0 ? (
            <RowGroup>{rows}</RowGroup>
          ) : (
            <EmptyState text={t("memberPage.nothingBooked")} />
          );
        }}
      </Loaded>
    </Section>
  );
}
