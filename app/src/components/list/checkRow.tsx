import { Row } from "./row";

interface CheckRowProps {
  title: string;
  detail?: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export const CheckRow = ({ isChecked, onChange, ...words }: CheckRowProps) => (
  <Row
    {...words}
    role="checkbox"
    aria-checked={isChecked}
    icon={isChecked ? "checkbox" : "square-outline"}
    onPress={() => onChange(!isChecked)}
  />
);
