import { api, mondayOf } from "@gym/contract";
import { type ReactElement } from "react";
import { call } from "../../../api/call";
import { confirm } from "../../../components/Confirmation";
import { Row, RowGroup } from "../../../components/Rows";
import { openSheet } from "../../../context/sheets";
import { useGoBack } from "../../../hooks/useGoBack";
import { joined } from "../../../utils/phrases";
import { type RosterData } from "../roster/RosterPeople";
import { CancelClassSheet, ClassSheet } from "./ClassSheet";

export function ClassActions({ session, published }: RosterData): ReactElement {
  const goBack = useGoBack();
  const edit = (): void =>
    openSheet(
      <ClassSheet
        weekId={session.weekId}
        monday={mondayOf(session.localDate)}
        gymClass={session}
        published={published}
      />,
    );
  const drop = (): void => {
    const run = () =>
      call(api.dropClass, { params: { id: session.id } })
        .then(goBack)
        .then(() => "Class dropped");
    confirm({
      title: `Drop ${session.name} from this draft?`,
      choices: [{ label: "Drop class", look: "danger", run }],
    });
  };
  return (
    <RowGroup>
      <Row
        label="Edit class"
        detail={joined(
          session.instructor,
          session.room,
          `${session.durationMin} min`,
        )}
        onPress={edit}
      />
      {published ? (
        <Row
          danger
          label="Cancel this class"
          onPress={() => openSheet(<CancelClassSheet gymClass={session} />)}
        />
      ) : (
        <Row danger label="Drop from the draft" onPress={drop} />
      )}
    </RowGroup>
  );
}
