import { valuesBefore } from "@gym/contract";
import { useFormik } from "formik";
import { useRef, useState } from "react";
import type { z } from "zod";
import { failureOf, type CallFailure } from "../api/failure";
import type { Send } from "../api/intent";
import { useIntent } from "./useIntent";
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

/** For a form that changes something that exists. */
export interface Edit<I> {
  /** Only the fields that the person changed. */
  changes: Partial<I>;
  /** What those fields held when the person began to change them. */
  shown: Partial<I>;
}

function editOf<I extends object>(input: I, now: I, before: I): Edit<I> {
  const changed = Object.entries(input).filter(
    ([field]) =>
      JSON.stringify(now[field as keyof I]) !==
      JSON.stringify(before[field as keyof I]),
  );
  const changes = Object.fromEntries(changed) as Partial<I>;
  return { changes, shown: valuesBefore(before, changes) };
}

interface FormOptions<V, S extends z.ZodType> {
  /** A field follows this, as it changes, until the person edits that field. */
  initial: V;
  /** The contract's own schema, so that the form and the server agree. */
  schema: S;
  /** From what was typed to what the schema takes. */
  toInput?: (values: V) => unknown;
  submit: (
    input: z.output<S>,
    send: Send,
    edit: Edit<z.output<S>>,
  ) => Promise<Outcome>;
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
  const send = useIntent();
  // What each edited field held before its first edit.
  const [replaced, setReplaced] = useState<Partial<V>>({});
  // Set at once, unlike Formik's state, so that a double tap sends one call.
  const underWay = useRef(false);

  const formik = useFormik<Partial<V>>({
    initialValues: {},
    validate: (edits) =>
      byField(
        initial,
        schema
          .safeParse(toInput({ ...initial, ...edits }))
          .error?.issues.map((issue) => [
            issue.path.join("."),
            issue.message,
          ]) ?? [],
      ),
    onSubmit: async (edits) => {
      setRefusal(undefined);
      const now = toInput({ ...initial, ...edits });
      const input = schema.parse(now);
      const before = toInput({ ...initial, ...replaced });
      const edit = editOf(input as object, now as object, before as object);
      await makeChange(() => submit(input, send, edit)).catch(
        (error: unknown) => {
          const failure = failureOf(error);
          setRefusal(failure);
          // The person has now been told, so their next try may replace the newer values.
          if (failure.is("FACTS_CHANGED")) setReplaced({});
        },
      );
    },
  });
  const values = { ...initial, ...formik.values };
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
    setReplaced((earlier) => ({
      ...valuesBefore(initial, changes),
      ...earlier,
    }));
    void formik.setValues((edits) => ({ ...edits, ...changes }));
  };
  return {
    values,
    field: (name) => ({
      value: values[name],
      onChange: (value) => set({ [name]: value } as unknown as Partial<V>),
      error: errors[name] as string | undefined,
    }),
    set,
    submit: () => {
      if (underWay.current) return;
      underWay.current = true;
      void formik.submitForm().finally(() => (underWay.current = false));
    },
    submitting: formik.isSubmitting,
    dirty: JSON.stringify(values) !== JSON.stringify(initial),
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
