import type { NamedGroup } from "@athlete-monitor/domain/api/groups";
import { useSetAtom } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Touchable } from "../../../../components/button/touchable";
import { Dialog } from "../../../../components/dialog/dialog";
import { Icon } from "../../../../components/icon/icon";
import { CheckList } from "../../../../components/list/checkList";
import { Text } from "../../../../components/text/text";
import { useTextFieldStyles } from "../../../../components/textField/textFieldStyles";
import { chosenGroupIdAtom } from "../../../../state/dashboard/chosenGroup";
import { useBarStyles } from "./barStyles";

const WHOLE_TEAM = "";

interface GroupPickerProps {
  groups: NamedGroup[];
  group: NamedGroup | undefined;
  isDense: boolean;
}

export const GroupPicker = ({ groups, group, isDense }: GroupPickerProps) => {
  const { t } = useTranslation();
  const styles = useBarStyles();
  const fieldStyles = useTextFieldStyles();
  const choose = useSetAtom(chosenGroupIdAtom);
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);
  const options = [
    { value: WHOLE_TEAM, label: t("insights.wholeTeam") },
    ...groups.map(({ id, name }) => ({ value: id, label: name })),
  ];
  return (
    <>
      <Touchable
        aria-label={`${t("dashboard.group")}: ${group?.name ?? t("dashboard.everyone")}`}
        onPress={() => setIsOpen(true)}
        style={[fieldStyles.box, styles.control, styles.picker, isDense && styles.dense]}
      >
        <Text numberOfLines={1} style={[styles.groupName, group && styles.chosen]}>
          {group?.name ?? t("dashboard.everyone")}
        </Text>
        <Icon name="chevron-down" size={14} />
      </Touchable>
      {isOpen && (
        <Dialog title={t("dashboard.group")} onClose={close}>
          <CheckList
            title={t("dashboard.show")}
            footnote={t("dashboard.groupRemembered")}
            options={options}
            value={group?.id ?? WHOLE_TEAM}
            onChange={(id) => {
              choose(id === WHOLE_TEAM ? null : id);
              close();
            }}
          />
        </Dialog>
      )}
    </>
  );
};
