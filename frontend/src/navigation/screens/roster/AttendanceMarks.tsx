import { api, t, type AttendanceMark, type ClassRoster } from "@gym/contract";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "../../../components/AppText";
import { HStack } from "../../../components/Stacks";
import { Tappable } from "../../../components/Tappable";
import { feelSelection } from "../../../device/haptics";
import { useOnline } from "../../../hooks/useServer";
import { useWrite } from "../../../hooks/useWrite";
import { useColors } from "../../../theme/colors";

type Props = {
  booking: ClassRoster["bookings"][number];
  /** Nobody is a no-show before the start. */
  started: boolean;
};

/** Each button sets its mark and never takes it back, so a double tap does no harm. */
export function AttendanceMarks({ booking, started }: Props): ReactElement {
  const colors = useColors();
  const online = useOnline();
  const write = useWrite(async (mark: AttendanceMark, send) => {
    const params = { id: booking.id };
    await send(api.markAttendance, { params, body: { mark } });
  });
  const shown = write.pendingWith ?? booking.mark;
  const button = (mark: AttendanceMark, label: string): ReactElement => (
    <Tappable
      role="radio"
      aria-checked={shown === mark}
      disabled={!online}
      onPress={() => {
        feelSelection();
        if (shown !== mark) write.run(mark);
      }}
      style={[
        styles.mark,
        { backgroundColor: colors[shown === mark ? "text" : "field"] },
      ]}
    >
      <AppText
        kind="detail"
        color={shown === mark ? "inverse" : "text"}
        centered
      >
        {label}
      </AppText>
    </Tappable>
  );
  return (
    <HStack
      gap={6}
      role="radiogroup"
      aria-label={t("roster.markFor", { name: booking.fullName })}
    >
      {/* Here comes last, so that it stays under the finger when the class starts. */}
      {started && button("no_show", t("booking.tag.no_show"))}
      {button("here", t("roster.here"))}
    </HStack>
  );
}

const styles = StyleSheet.create({
  mark: { borderRadius: 22, paddingHorizontal: 12 },
});
