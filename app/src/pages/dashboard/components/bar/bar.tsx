import type { NamedGroup } from "@athlete-monitor/domain/api/groups";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, View, useWindowDimensions } from "react-native";
import { IconButton } from "../../../../components/button/iconButton";
import { Touchable } from "../../../../components/button/touchable";
import { useRoomToType } from "../../../../components/page/cramped";
import { Text } from "../../../../components/text/text";
import { useTextFieldStyles } from "../../../../components/textField/textFieldStyles";
import { hasFinePointer } from "../../../../device/pointer";
import { useFontScale, useHasLargeText, useIsWide, useTheme } from "../../../../themes/useTheme";
import { useBarStyles } from "./barStyles";
import { GroupPicker } from "./groupPicker";

const VIEWS = ["today", "weeks"] as const;
export type DashboardView = (typeof VIEWS)[number];

/** Below this, the search waits behind a button and then takes a line of its own. */
const SEARCH_BESIDE_FROM = 600;

interface BarProps {
  view: DashboardView;
  groups: NamedGroup[];
  group: NamedGroup | undefined;
  search: string;
  onView: (view: DashboardView) => void;
  onSearch: (search: string) => void;
}

/** The one line that both views share: which view, which group and which name. */
export const Bar = ({ view, groups, group, search, onView, onSearch }: BarProps) => {
  const { t } = useTranslation();
  const theme = useTheme();
  const styles = useBarStyles();
  const fieldStyles = useTextFieldStyles();
  const isDense = useIsWide() && hasFinePointer();
  const isRoomy = useWindowDimensions().width / useFontScale() >= SEARCH_BESIDE_FROM;
  const hasLargeText = useHasLargeText();
  const [wasOpened, setWasOpened] = useState(false);
  const [isTyping, setIsTyping] = useState(false);
  useRoomToType(isTyping);
  const isOpen = wasOpened || search !== "";

  const toggleSearch = () => {
    setWasOpened(!isOpen);
    setIsTyping(false);
    onSearch("");
  };
  const field = (
    <TextInput
      role="searchbox"
      aria-label={t("dashboard.search")}
      placeholder={t("dashboard.search")}
      value={search}
      onChangeText={onSearch}
      onFocus={() => setIsTyping(true)}
      onBlur={() => setIsTyping(false)}
      autoFocus={wasOpened}
      autoCorrect={false}
      autoComplete="off"
      enterKeyHint="search"
      keyboardAppearance={theme.name}
      placeholderTextColor={theme.quiet}
      cursorColor={theme.highlight}
      style={[
        fieldStyles.box,
        fieldStyles.input,
        styles.control,
        isRoomy && styles.searchBeside,
        isDense && styles.dense,
      ]}
    />
  );

  return (
    <View style={styles.bar}>
      <View style={[styles.line, !isRoomy && styles.tight, hasLargeText && styles.wrapped]}>
        <View role="tablist" style={styles.tabs}>
          {VIEWS.map((one) => (
            <Touchable
              key={one}
              role="tab"
              aria-selected={one === view}
              onPress={() => onView(one)}
              style={[styles.tab, one === view && styles.activeTab, isDense && styles.dense]}
            >
              <Text kind={one === view ? "heading" : "strong"}>{t(`dashboard.views.${one}`)}</Text>
            </Touchable>
          ))}
        </View>
        {groups.length > 0 && <GroupPicker groups={groups} group={group} isDense={isDense} />}
        {isRoomy ? (
          field
        ) : (
          <View style={styles.searchButton}>
            <IconButton
              icon={isOpen ? "close" : "search"}
              label={t(isOpen ? "dashboard.endSearch" : "dashboard.search")}
              onPress={toggleSearch}
            />
          </View>
        )}
      </View>
      {!isRoomy && isOpen && field}
    </View>
  );
};
