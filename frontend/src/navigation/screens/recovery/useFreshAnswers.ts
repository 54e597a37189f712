import { api, type MemberRequest } from "@gym/contract";
import { useEffect, useEffectEvent, useState } from "react";
import { call } from "../../../api/call";
import { useInView } from "../../../hooks/useInView";
import { useForeground } from "../../../hooks/useLiveUpdates";
import { useOnline } from "../../../hooks/useServer";

const answerTo = ({ id, status }: MemberRequest): string => id + status;

/**
 * The ids of the requests whose answer is new to the member. Each is recorded as seen once it is in front of them,
 * and stays in the result until they leave the screen, so that it does not fold away while they read it.
 */
export function useFreshAnswers(requests: MemberRequest[]): string[] {
  const inView = useInView();
  const online = useOnline();
  const appIsOpen = useForeground();
  const unseen = requests.filter((request) => request.unseen);
  const [kept, keep] = useState<string[]>([]);
  // On a quick return, `requests` can predate the record that these were seen.
  const [shownBefore, setShownBefore] = useState<string[]>([]);
  const news = unseen.filter((each) => !shownBefore.includes(answerTo(each)));
  const fresh = [...new Set([...kept, ...news.map(({ id }) => id)])];
  if (inView && fresh.length > kept.length) keep(fresh);
  if (!inView && kept.length > 0) {
    keep([]);
    setShownBefore(unseen.filter(({ id }) => kept.includes(id)).map(answerTo));
  }

  const markSeen = useEffectEvent(() => {
    // If this fails, it is tried again at the next visit.
    for (const { id, status } of unseen)
      call(api.markRequestSeen, { params: { id }, body: { status } }).catch(
        () => {},
      );
  });
  const answers = unseen.map(answerTo).join();
  useEffect(() => {
    if (answers && inView && appIsOpen && online) markSeen();
  }, [answers, inView, appIsOpen, online]);
  return fresh;
}
