import { useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, View } from "react-native";
import { Dropdown, type IDropdownRef } from "react-native-element-dropdown";
import { useCloseOnBack } from "../../device/back";
import { useTheme } from "../../themes/useTheme";
import { Touchable } from "../button/touchable";
import { Icon } from "../icon/icon";
import { Text } from "../text/text";
import { FieldError } from "../textField/fieldError";
import { useTextFieldStyles } from "../textField/textFieldStyles";
import { useSelectStyles } from "./selectStyles";

interface Option<Value> {
  value: Value;
  label: string;
}

interface SelectProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  isSearchable?: boolean;
  error?: string;
}

const searchable = (text: string) =>
  text
    .normalize("NFD")
    .toLowerCase()
    .replace(/[^a-z0-9]/g, "");

export const Select = <Value extends string>(props: SelectProps<Value>) => {
  const { label, options, value, onChange, isSearchable, error } = props;
  const { t } = useTranslation();
  const theme = useTheme();
  const styles = useSelectStyles();
  const fieldStyles = useTextFieldStyles();
  const dropdown = useRef<IDropdownRef>(null);
  const [isOpen, setIsOpen] = useState(false);
  useCloseOnBack(isOpen, () => dropdown.current?.close());
  // The library writes to its items, so it gets copies.
  const items = useMemo(() => options.map((option) => ({ ...option })), [options]);
  const chosen = options.find((option) => option.value === value)?.label ?? value;

  return (
    <View style={fieldStyles.field}>
      <Text kind="quiet" aria-hidden>
        {label}
      </Text>
      <View>
        {/* The library's own button has no role or focus, so it only anchors the list. */}
        <View style={styles.anchor}>
          <Dropdown
            ref={dropdown}
            data={items}
            labelField="label"
            valueField="value"
            placeholder=""
            onChange={(option: Option<Value>) => onChange(option.value)}
            onFocus={() => setIsOpen(true)}
            onBlur={() => setIsOpen(false)}
            search={isSearchable}
            searchQuery={(typed, candidate) => searchable(candidate).includes(searchable(typed))}
            autoScroll={false}
            inverted={false}
            style={styles.hiddenButton}
            selectedTextProps={{ "aria-hidden": true }}
            containerStyle={styles.list}
            backgroundColor={theme.scrim}
            activeColor={theme.raised}
            flatListProps={{ "aria-label": label }}
            renderRightIcon={() => null}
            renderInputSearch={(onSearch) => (
              <TextInput
                autoFocus
                autoCorrect={false}
                aria-label={t("common.search")}
                placeholder={t("common.search")}
                placeholderTextColor={theme.quiet}
                onChangeText={onSearch}
                style={[fieldStyles.box, fieldStyles.input, styles.search]}
              />
            )}
            renderItem={(option: Option<Value>) => (
              <View style={styles.row}>
                <Text style={styles.rowLabel}>{option.label}</Text>
                {option.value === value && <Icon name="checkmark" />}
              </View>
            )}
          />
        </View>
        <Touchable
          aria-label={`${label}: ${chosen}`}
          onPress={() => dropdown.current?.open()}
          style={[fieldStyles.box, styles.row]}
        >
          <Text style={styles.rowLabel}>{chosen}</Text>
          <Icon name="chevron-down" size={20} />
        </Touchable>
      </View>
      <FieldError message={error} />
    </View>
  );
};
