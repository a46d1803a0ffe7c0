import type { CalendarDate } from "@athlete-monitor/domain/calendar";
import { View } from "react-native";
import { Text } from "../text/text";
import { FieldError } from "../textField/fieldError";
import { useTextFieldStyles } from "../textField/textFieldStyles";
import { DatePicker } from "../../device/datePicker";
import { useFormats } from "../../locales/useFormats";
import { useTheme } from "../../themes/useTheme";

interface DateFieldProps {
  label: string;
  value: CalendarDate;
  error: string | undefined;
  onChange: (date: CalendarDate) => void;
}

export const DateField = ({ error, ...picker }: DateFieldProps) => {
  const fieldStyles = useTextFieldStyles();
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
        style={[fieldStyles.box, fieldStyles.date]}
        textStyle={fieldStyles.input}
      />
      <FieldError message={error} />
    </View>
  );
};
