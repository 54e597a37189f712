import { use, type ComponentType, type ReactElement } from "react";
import { loadDeskCatalogue } from "../device/catalogues";

type Components<M> = { [K in keyof M]: ComponentType<never> };

/** Gives the components of a module that is loaded when one is first drawn. Once it is, the others draw with no wait. */
function onDemand<M extends Components<M>>(
  load: () => Promise<M>,
): <K extends keyof M>(name: K) => M[K] {
  let loading: Promise<M> | undefined;
  return (name) =>
    function OnDemand(props: object): ReactElement {
      const Component = use((loading ??= load()))[
        name
      ] as ComponentType<object>;
      return <Component {...props} />;
    } as unknown as M[typeof name];
}

export const fromDesk = onDemand(
  async () =>
    (await Promise.all([import("./deskScreens"), loadDeskCatalogue()]))[0],
);
