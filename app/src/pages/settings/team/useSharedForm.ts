import { useEffect, useRef } from "react";
import { useWatch, type DefaultValues, type FieldValues, type Path } from "react-hook-form";
import type * as z from "zod";
import { useCheckedForm } from "../../../components/form/useCheckedForm";

interface SharedFormOptions<Typed extends FieldValues, Clean> {
  schema: z.ZodType<Clean, Typed>;
  /** What is stored now. Each value is text or a boolean. */
  stored: Typed & DefaultValues<Typed>;
  save: (changed: Partial<Clean>) => Promise<unknown>;
  onDone: () => void;
}

/**
 * A form for what several people can change. A field that the user has not touched follows what is
 * stored and is never sent, so that a form left open undoes no colleague's change.
 */
export const useSharedForm = <Typed extends FieldValues, Clean extends FieldValues>({
  schema,
  stored,
  save,
  onDone,
}: SharedFormOptions<Typed, Clean>) => {
  const shown = useRef<FieldValues>({ ...stored });
  // A try whose answer was lost may have been stored, so putting its field back is a change too.
  const sent = useRef(new Set<string>());

  const form = useCheckedForm({
    schema,
    defaultValues: stored,
    save: async (clean) => {
      const changed = Object.entries(clean).filter(
        ([field, value]) => (value ?? "") !== shown.current[field] || sent.current.has(field),
      );
      for (const [field] of changed) sent.current.add(field);
      if (changed.length > 0) await save(Object.fromEntries(changed) as Partial<Clean>);
      onDone();
    },
  });

  const { getValues, setValue } = form;
  useEffect(() => {
    for (const field of Object.keys(stored) as Path<Typed>[]) {
      const was: unknown = shown.current[field];
      if (stored[field] === was || getValues(field) !== was || sent.current.has(field)) continue;
      shown.current[field] = stored[field];
      setValue(field, stored[field]);
    }
  }, [stored, getValues, setValue]);

  const typed = useWatch({ control: form.control });
  return {
    ...form,
    hasChanges: Object.entries(typed).some(([field, value]) => value !== stored[field]),
  };
};
