import { useFormik } from "formik";
import { useState } from "react";
import type { z } from "zod";
import { failureOf, type CallFailure } from "../api/failure";
import { makeChange, type Outcome } from "./useWrite";

export interface FieldControl<T> {
  value: T;
  onChange: (value: T) => void;
  error?: string;
}

export interface FormState {
  submit: () => void;
  submitting: boolean;
  dirty: boolean;
  /** The last send's failure, unless a field shows it. */
  failure: CallFailure | undefined;
}

export interface Form<V> extends FormState {
  values: V;
  field: <K extends keyof V & string>(name: K) => FieldControl<V[K]>;
  set: (values: Partial<V>) => void;
  refusal: CallFailure | undefined;
}

interface FormOptions<V, S extends z.ZodType> {
  initial: V;
  /** The contract's own schema, so that the form and the server agree. */
  schema: S;
  /** From what was typed to what the schema takes. */
  toInput?: (values: V) => unknown;
  submit: (input: z.output<S>, values: V) => Promise<Outcome>;
}

/** Forms are flat, so a problem belongs to whichever part of its path names a field. */
function byField(
  fields: object,
  problems: [path: string, message: string][],
): Record<string, string> {
  const named = problems.map(([path, message]) => [
    path.split(".").find((part) => part in fields) ?? path,
    message,
  ]);
  return Object.fromEntries(named.reverse());
}

/** What was typed stays through a failed send. */
export function useForm<V extends object, S extends z.ZodType>({
  initial,
  schema,
  toInput = (values) => values,
  submit,
}: FormOptions<V, S>): Form<V> {
  const [refusal, setRefusal] = useState<CallFailure>();
  const formik = useFormik<V>({
    initialValues: initial,
    validate: (values) =>
      byField(
        initial,
        schema
          .safeParse(toInput(values))
          .error?.issues.map((issue) => [
            issue.path.join("."),
            issue.message,
          ]) ?? [],
      ),
    onSubmit: async (values) => {
      setRefusal(undefined);
      await makeChange(() =>
        submit(schema.parse(toInput(values)), values),
      ).catch((error: unknown) => setRefusal(failureOf(error)));
    },
  });
  const refusedFields = byField(
    initial,
    Object.entries(refusal?.refusal.fields ?? {}),
  );
  const errors: Record<string, unknown> = {
    ...refusedFields,
    ...(formik.submitCount > 0 && formik.errors),
  };
  const set = (changes: Partial<V>): void => {
    setRefusal(undefined);
    void formik.setValues((values) => ({ ...values, ...changes }));
  };
  return {
    values: formik.values,
    field: (name) => ({
      value: formik.values[name],
      onChange: (value) => set({ [name]: value } as unknown as Partial<V>),
      error: errors[name] as string | undefined,
    }),
    set,
    submit: () => void (formik.isSubmitting || formik.submitForm()),
    submitting: formik.isSubmitting,
    dirty: formik.dirty,
    refusal,
    failure: Object.keys(refusedFields).some((name) => name in initial)
      ? undefined
      : refusal,
  };
}

/** A typed number. Nothing typed is undefined, and anything else unreadable fails the schema. */
export function typedNumber(text: string): number | undefined {
  return text.trim() === "" ? undefined : Number(text);
}
