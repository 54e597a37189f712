import { api, type Announcement } from "@gym/contract";
import type { ReactElement, ReactNode } from "react";
import { Callout } from "../../../components/Callout";
import { VStack } from "../../../components/Stacks";
import { useGymClock } from "../../../hooks/useGymClock";
import { useServer } from "../../../hooks/useServer";

type Props = {
  /** Goes under each one's text. */
  actions?: (announcement: Announcement) => ReactNode;
};

/** What the gym has announced. A copy that was saved for offline use still ends on its last day. */
export function Announcements({ actions }: Props): ReactElement | null {
  const { today } = useGymClock();
  const standing = useServer(api.announcements, {}).data?.items.filter(
    ({ until }) => until >= today,
  );
  if (!standing?.length) return null;
  return (
    <VStack testID="announcements">
      {standing.map((announcement) => (
        <Callout key={announcement.id} tone="news" text={announcement.text}>
          {actions?.(announcement)}
        </Callout>
      ))}
    </VStack>
  );
}
