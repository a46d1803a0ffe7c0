import { useRef, useState } from "react";
import {
  useForm,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type Path,
} from "react-hook-form";
import { useTranslation } from "react-i18next";
import type * as z from "zod";
import { describeError, describeIssues } from "../../helpers/describeError";
import { Refusal } from "../../helpers/failures";

interface CheckedFormOptions<Typed extends FieldValues, Clean> {
  /** The schema that the server checks the same input with. */
  schema: z.ZodType<Clean, Typed>;
  defaultValues: DefaultValues<Typed>;
  save: (values: Clean) => Promise<unknown>;
}

/** A form whose errors, the server's too, show beside their field while all that was typed stays. */
export const useCheckedForm = <Typed extends FieldValues, Clean extends FieldValues>({
  schema,
  defaultValues,
  save,
}: CheckedFormOptions<Typed, Clean>) => {
  const { t } = useTranslation();
  const [failure, setFailure] = useState<unknown>();
  const isSaving = useRef(false);

  const form = useForm<Typed, unknown, Clean>({
    defaultValues,
    resolver: (typed) => {
      const { data, error } = schema.safeParse(typed);
      if (data) return { values: data, errors: {} };
      const errors = Object.entries(describeIssues(t, error, typed)).map(([field, message]) => [
        field,
        { type: "schema", message },
      ]);
      return { values: {}, errors: Object.fromEntries(errors) as FieldErrors<Typed> };
    },
  });

  const send = form.handleSubmit(async (values) => {
    setFailure(undefined);
    try {
      await save(values);
    } catch (error) {
      const field = error instanceof Refusal ? error.field : undefined;
      if (field === undefined || !(field in defaultValues)) setFailure(error);
      else
        form.setError(
          field as Path<Typed>,
          { message: describeError(t, error) },
          { shouldFocus: true },
        );
    }
  });

  const submit = () => {
    if (isSaving.current) return;
    isSaving.current = true;
    void send().finally(() => (isSaving.current = false));
  };

  const forgetErrors = () => {
    form.clearErrors();
    setFailure(undefined);
  };

  /** `failure` is an error that belongs to no field. Show it with `ErrorBanner`. */
  return { ...form, submit, failure, forgetErrors, isBusy: form.formState.isSubmitting };
};
