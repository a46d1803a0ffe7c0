import { wholeNumber } from "@athlete-monitor/domain/api/fields";
import { MINUTES_RANGE } from "@athlete-monitor/domain/load";
import { parseMinutes } from "@athlete-monitor/domain/typed";
import * as z from "zod";
import { Stepper } from "../stepper/stepper";

const RANGE = { ...MINUTES_RANGE, step: 5 };

/** Reads what was typed in the field. */
export const typedMinutes = z.string().transform(parseMinutes).pipe(wholeNumber(MINUTES_RANGE));

interface MinutesFieldProps {
  label: string;
  text: string;
  error: string | undefined;
  onChange: (text: string) => void;
}

export const MinutesField = ({ onChange, ...field }: MinutesFieldProps) => (
  <Stepper
    {...field}
    value={typedMinutes.safeParse(field.text).data ?? null}
    range={RANGE}
    keyboardType="number-pad"
    onType={onChange}
    onStep={(minutes) => onChange(String(minutes))}
  />
);
