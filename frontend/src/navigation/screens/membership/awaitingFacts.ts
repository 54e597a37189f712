import type { ConfirmedRoute } from "@gym/contract";
import type { Facts } from "../../../hooks/useFacts";

/**
 * A form sheet's props while it previews its write. It cannot be sent until the facts of a complete input are
 * shown. An incomplete one can, so that its fields say what is missing.
 */
export function awaitingFacts<R extends ConfirmedRoute>(
  facts: Facts<R>,
  complete = true,
): { warning: string | undefined; blocked: boolean } {
  return {
    warning: complete ? (facts.warning ?? facts.error?.message) : undefined,
    blocked: complete && !facts.ready && !facts.error,
  };
}
