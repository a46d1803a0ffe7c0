import { timeField } from "@athlete-monitor/domain/api/fields";
import { parseTimeOfDay } from "@athlete-monitor/domain/typed";
import { useController, type Control, type FieldValues, type Path } from "react-hook-form";
import * as z from "zod";
import { FormField } from "./formField";

/** For a time that may be left blank. One that may not is read by `timeField` itself. */
export const optionalTime = z
  .string()
  .transform((typed) => typed.trim() || null)
  .pipe(timeField.nullable());

interface TimeFieldProps<Typed extends FieldValues, Clean> {
  control: Control<Typed, unknown, Clean>;
  name: Path<Typed>;
  label: string;
  hint?: string;
}

/** A time of day, typed in any usual way. Once the field is left, it shows how that was read. */
export const TimeField = <Typed extends FieldValues, Clean>(
  props: TimeFieldProps<Typed, Clean>,
) => {
  const { field } = useController({ control: props.control, name: props.name });
  const showAsRead = () => {
    field.onChange(parseTimeOfDay(field.value) ?? field.value);
    field.onBlur();
  };
  return (
    <FormField
      {...props}
      placeholder="––:––"
      // The keypad has no colon, but 7.30, 7,30 and 730 are all read.
      inputMode="decimal"
      returnKeyType="done"
      autoComplete="off"
      autoCorrect={false}
      onBlur={showAsRead}
    />
  );
};
