// The views of the member list, under the names that they have in the address.
import {
  MEMBER_SORTS,
  MEMBERSHIP_FILTERS,
  type api,
  type MemberSort,
  type RouteInput,
} from "@gym/contract";

export type MemberFilter = RouteInput<typeof api.members>["query"];

export const MEMBERSHIP_VIEWS = MEMBERSHIP_FILTERS.filter(
  (filter) => filter !== "lapsed",
);

export const ACCESS_VIEWS = {
  never: { access: "never_signed_in" },
  temporary: { access: "temporary" },
  signedIn: { access: "active" },
  noSignIn: { access: "no_sign_in" },
  deactivated: { access: "deactivated" },
  coaches: { role: "coach" },
  staff: { role: "staff" },
} satisfies Record<string, MemberFilter>;

export type AccessView = keyof typeof ACCESS_VIEWS;
export type MemberView = "all" | (typeof MEMBERSHIP_VIEWS)[number] | AccessView;

export const isAccessView = (name: string): name is AccessView =>
  Object.hasOwn(ACCESS_VIEWS, name);

export function filterOf(view: MemberView): MemberFilter {
  if (view === "all") return {};
  return isAccessView(view) ? ACCESS_VIEWS[view] : { membership: view };
}

export interface Sorting {
  sort: MemberSort;
  order: "asc" | "desc";
}

export const USUAL_SORTING: Sorting = { sort: "name", order: "asc" };

export type MembersParams = Partial<
  Record<"search" | "show" | "sort" | "order", string>
>;

/** An address can hold anything, so what is not known falls back on the default. */
export function readParams({
  show = "",
  sort,
  order,
}: MembersParams): Sorting & { view: MemberView } {
  return {
    view: isAccessView(show)
      ? show
      : (MEMBERSHIP_VIEWS.find((view) => view === show) ?? "all"),
    sort: MEMBER_SORTS.find((known) => known === sort) ?? USUAL_SORTING.sort,
    order: order === "desc" ? order : USUAL_SORTING.order,
  };
}
