import { useState } from "react";
import { StyleSheet, View } from "react-native";
import type { DatePickerProps } from "./datePicker";

export const DatePicker = (props: DatePickerProps) => {
  const { value, onChange, label, locale, isDark, style, textStyle } = props;
  const { color, fontSize, fontWeight } = StyleSheet.flatten([textStyle]);
  // While a date is being typed it is empty, or in a year such as 0002. The form keeps the last
  // whole date, and the field goes back to that if it is left unfinished.
  const [unfinished, setUnfinished] = useState<string | null>(null);

  return (
    <View style={style}>
      <input
        type="date"
        required
        min="1900-01-01"
        max="9999-12-31"
        aria-label={label}
        lang={locale}
        value={unfinished ?? value}
        onChange={({ target }) => {
          setUnfinished(target.validity.valid ? null : target.value);
          if (target.validity.valid) onChange(target.value);
        }}
        onBlur={() => setUnfinished(null)}
        style={{
          flexGrow: 1,
          minHeight: 44,
          padding: 0,
          border: 0,
          background: "none",
          colorScheme: isDark ? "dark" : "light",
          fontFamily: "system-ui, sans-serif",
          color: color?.toString(),
          fontSize,
          fontWeight,
        }}
      />
    </View>
  );
};
