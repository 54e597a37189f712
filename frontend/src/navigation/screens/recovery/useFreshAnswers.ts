import { api, type MemberRequest } from "@gym/contract";
import { focusManager } from "@tanstack/react-query";
import {
  useEffect,
  useEffectEvent,
  useState,
  useSyncExternalStore,
} from "react";
import { call } from "../../../api/call";
import { useInView } from "../../../hooks/useInView";
import { useOnline } from "../../../hooks/useServer";

const onFocusChange = (listener: () => void): (() => void) =>
  focusManager.subscribe(listener);

/**
 * The ids of the requests whose answer is new to the member. Each is recorded as seen once it is in front of them,
 * and stays in the result until they leave the screen, so that it does not fold away while they read it.
 */
export function useFreshAnswers(requests: MemberRequest[]): string[] {
  const inView = useInView();
  const online = useOnline();
  const appIsOpen = useSyncExternalStore(onFocusChange, () =>
    focusManager.isFocused(),
  );
  const unseen = requests.filter((request) => request.unseen);
  const [kept, keep] = useState<string[]>([]);
  const fresh = [...new Set([...kept, ...unseen.map(({ id }) => id)])];
  if (inView && fresh.length > kept.length) keep(fresh);
  if (!inView && kept.length > 0) keep([]);

  const markSeen = useEffectEvent(() => {
    // If this fails, the answer is simply new again at the next visit.
    for (const { id, status } of unseen)
      call(api.markRequestSeen, { params: { id }, body: { status } }).catch(
        () => {},
      );
  });
  const answers = unseen.map(({ id, status }) => id + status).join();
  useEffect(() => {
    if (answers && inView && appIsOpen && online) markSeen();
  }, [answers, inView, appIsOpen, online]);
  return fresh;
}
