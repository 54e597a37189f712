// An installed app reads replies with the schemas that it was built with. A newer server will add roles, statuses
// and reasons, and a schema that refuses an unknown one fails a whole screen on every phone that has not updated.
import { api, openEnum } from "@gym/contract";
import { expect, it } from "vitest";
import { z } from "zod";

/** Each of these answers with one request. An app cannot show a kind that it does not know, and offers the update. */
const EXEMPT = ["request", "decide", "revoke", "grantRecovery"];

/** The paths within a schema at which a value that it does not list would be refused. */
function closedChoices(schema, path) {
  const { def } = schema._zod;
  const within = (inner, step = "") => closedChoices(inner, path + step);
  switch (def.type) {
    case "enum":
      return [path];
    case "literal":
      return def.values.length > 1 ? [path] : [];
    case "union":
      return [path, ...def.options.flatMap((option) => within(option))];
    case "object":
      return Object.entries(def.shape).flatMap(([field, inner]) =>
        within(inner, `.${field}`),
      );
    case "array":
      return within(def.element, "[]");
    case "tuple":
      return def.items.flatMap((item) => within(item, "[]"));
    case "record":
      return [...within(def.keyType, "{key}"), ...within(def.valueType, "{}")];
    case "intersection":
      return [...within(def.left), ...within(def.right)];
    case "pipe":
      return [...within(def.in), ...within(def.out)];
    case "catch":
      return [];
    default:
      return def.innerType ? within(def.innerType) : [];
  }
}

it("finds a closed choice however it is wrapped, and passes an open one", () => {
  const schema = z.object({
    list: z.array(z.object({ role: z.enum(["a"]).nullable().optional() })),
    months: z.literal([3, 6]),
    either: z.union([z.string(), z.number()]),
    open: openEnum(["a", "b"], "a"),
  });
  expect(closedChoices(schema, "x")).toEqual([
    "x.list[].role",
    "x.months",
    "x.either",
  ]);
});

it("no reply or preview has a choice that a newer server's value would break", () => {
  const closed = Object.entries(api)
    .flatMap(([name, { reply, facts }]) => [
      ...closedChoices(reply, name),
      ...(facts ? closedChoices(facts, `${name}(facts)`) : []),
    ])
    .filter((path) => !EXEMPT.includes(path));
  expect(closed).toEqual([]);
});
