import type {
  ConfirmedRoute,
  FactsOf,
  ReplyOf,
  RouteInput,
} from "@gym/contract";
import type { ReactElement, ReactNode } from "react";
import { openSheet } from "../context/sheets";
import { useFacts } from "../hooks/useFacts";
import type { Outcome } from "../hooks/useWrite";
import type { ButtonLook } from "./Button";
import { Confirmation } from "./Confirmation";
import { Loaded } from "./States";

type Props<R extends ConfirmedRoute> = {
  route: R;
  input: RouteInput<R>;
  title: string;
  /** Says what will happen, from the facts alone. */
  intro?: (facts: FactsOf<R>) => string;
  children?: (facts: FactsOf<R>) => ReactNode;
  action: string;
  look?: ButtonLook;
  keep?: string;
  /** Runs between the tap and the write. If it rejects, nothing is sent. */
  before?: () => Promise<void>;
  onDone: (reply: ReplyOf<R>, facts: FactsOf<R>) => Outcome;
};

/** Asks before a write, with what the server says that it will do. If that changes, it asks again. */
export function ConfirmFacts<R extends ConfirmedRoute>({
  route,
  input,
  intro,
  children,
  action,
  look,
  before,
  onDone,
  ...words
}: Props<R>): ReactElement {
  const facts = useFacts(route, input);
  const { data } = facts;
  return (
    <Confirmation
      {...words}
      intro={data === undefined ? undefined : intro?.(data)}
      warning={facts.warning}
      choices={
        data === undefined
          ? []
          : [
              {
                label: action,
                look,
                run: async (send) => {
                  await before?.();
                  return onDone(await facts.confirm(send), data);
                },
              },
            ]
      }
    >
      <Loaded query={facts}>{(shown) => children?.(shown)}</Loaded>
    </Confirmation>
  );
}

export function confirmFacts<R extends ConfirmedRoute>(props: Props<R>): void {
  openSheet(<ConfirmFacts {...props} />);
}
