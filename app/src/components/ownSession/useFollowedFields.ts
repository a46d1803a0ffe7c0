import { useState } from "react";
import { hasValues } from "../../helpers/hasValues";

/**
 * The fields of a record that someone else can change while its form is open. A field that the user
 * has not touched always shows what is stored now.
 */
export const useFollowedFields = <Fields extends Record<string, unknown>>(stored: Fields) => {
  const [touched, setTouched] = useState<Partial<Fields>>({});
  const values: Fields = { ...stored, ...touched };
  return {
    values,
    touched,
    hasChanges: !hasValues(stored, touched),
    change: (change: Partial<Fields>) => setTouched((before) => ({ ...before, ...change })),
  };
};
