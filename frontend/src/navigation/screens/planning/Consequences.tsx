import type { ReactElement } from "react";
import { failureOf } from "../../../api/failure";
import { Callout } from "../../../components/Callout";
import type { Loadable } from "../../../hooks/useServer";

type Line = string | false | undefined;

export const sentences = (...lines: Line[]): string =>
  lines.filter(Boolean).join(" ");

type Props<T> = { facts: Loadable<T>; say: (facts: T) => Line[] };

/** What the server says that a form would do, or why it would refuse. */
export function Consequences<T>({ facts, say }: Props<T>): ReactElement {
  if (facts.data !== undefined)
    return <Callout tone="news" text={sentences(...say(facts.data))} />;
  return <Callout text={facts.error && failureOf(facts.error).message} />;
}
