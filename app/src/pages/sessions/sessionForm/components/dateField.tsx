import type { CalendarDate } from "@athlete-monitor/domain/calendar";
import { View } from "react-native";
import { Text } from "../../../../components/text/text";
import { FieldError } from "../../../../components/textField/fieldError";
import { useTextFieldStyles } from "../../../../components/textField/textFieldStyles";
import { DatePicker } from "../../../../device/datePicker";
import { useFormats } from "../../../../locales/useFormats";
import { useTheme } from "../../../../themes/useTheme";
import { useSessionFormStyles } from "../sessionFormPageStyles";

interface DateFieldProps {
  label: string;
  value: CalendarDate;
  error: string | undefined;
  onChange: (date: CalendarDate) => void;
}

export const DateField = ({ error, ...picker }: DateFieldProps) => {
  const fieldStyles = useTextFieldStyles();
  const styles = useSessionFormStyles();
  const formats = useFormats();
  const theme = useTheme();
  return (
    <View style={fieldStyles.field}>
      <Text kind="quiet" aria-hidden>
        {picker.label}
      </Text>
      <DatePicker
        {...picker}
        displayText={formats.day(picker.value)}
        locale={formats.locale}
        isDark={theme.name === "dark"}
        style={[fieldStyles.box, styles.date]}
        textStyle={fieldStyles.input}
      />
      <FieldError message={error} />
    </View>
  );
};
