import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, Text, type StyleProp, type TextStyle, type ViewStyle } from "react-native";
import DateTimePickerModal from "react-native-modal-datetime-picker";
import type { CalendarDate } from "@athlete-monitor/domain/calendar";

export interface DatePickerProps {
  value: CalendarDate;
  onChange: (date: CalendarDate) => void;
  /** For screen readers. The caller draws the visible label. */
  label: string;
  /** The date in words. A browser writes the date its own way instead. */
  displayText: string;
  locale: string;
  isDark: boolean;
  style?: StyleProp<ViewStyle>;
  textStyle?: StyleProp<TextStyle>;
}

export const DatePicker = (props: DatePickerProps) => {
  const { value, onChange, label, displayText, locale, isDark, style, textStyle } = props;
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Pressable
        role="button"
        aria-label={`${label}, ${displayText}`}
        onPress={() => setIsOpen(true)}
        style={({ pressed }) => [style, pressed && { opacity: 0.7 }]}
      >
        <Text style={textStyle}>{displayText}</Text>
      </Pressable>
      <DateTimePickerModal
        isVisible={isOpen}
        mode="date"
        // In UTC both ways, so that the phone's zone cannot move the date.
        timeZoneName="UTC"
        date={new Date(`${value}T12:00:00Z`)}
        onConfirm={(date) => {
          setIsOpen(false);
          onChange(date.toISOString().slice(0, 10));
        }}
        onCancel={() => setIsOpen(false)}
        locale={locale}
        isDarkModeEnabled={isDark}
        themeVariant={isDark ? "dark" : "light"}
        confirmTextIOS="OK"
        cancelTextIOS={t("common.cancel")}
      />
    </>
  );
};
