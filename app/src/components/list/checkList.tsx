import { Row } from "./row";
import { Section } from "./section";

interface CheckListProps<Value> {
  title: string;
  footnote?: string;
  options: { value: Value; label: string; detail?: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One choice of a few, shown by a check mark. */
export const CheckList = <Value extends string>(props: CheckListProps<Value>) => {
  const { options, value, onChange, ...section } = props;
  return (
    <Section role="radiogroup" {...section}>
      {options.map((option) => (
        <Row
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          title={option.label}
          detail={option.detail}
          icon={option.value === value ? "checkmark" : null}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Section>
  );
};
