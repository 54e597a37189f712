// A week's classes are the same objects for every reader without a place in them, so each is written as JSON once.
import { myClassSchema, type MyClass } from "@gym/contract";

const written = new WeakMap<MyClass, string>();

function jsonOf(gymClass: MyClass): string {
  const json =
    written.get(gymClass) ?? JSON.stringify(myClassSchema.parse(gymClass));
  written.set(gymClass, json);
  return json;
}

export const classesJson = (classes: MyClass[]): string =>
  `{"items":[${classes.map(jsonOf).join()}]}`;
