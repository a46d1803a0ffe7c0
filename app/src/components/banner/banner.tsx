import type { ReactNode } from "react";
import { View } from "react-native";
import { useHasLargeText } from "../../themes/useTheme";
import { Button } from "../button/button";
import { IconButton } from "../button/iconButton";
import { Icon, type IconName } from "../icon/icon";
import { Text } from "../text/text";
import { useBannerStyles } from "./bannerStyles";
import { Docked } from "./docking";
import { useSpokenOnIos } from "./useSpokenOnIos";

interface BannerProps {
  icon: IconName;
  title: string;
  detail?: string;
  /** With large text, an action that has an icon shrinks to it. */
  actions?: { label: string; icon?: IconName; onPress: () => void; isBusy?: boolean }[];
  children?: ReactNode;
}

/** In a page's content it takes no room where it stands: it is shown in the page's dock. */
export const Banner = ({ icon, title, detail, actions = [], children }: BannerProps) => {
  const styles = useBannerStyles();
  const hasLargeText = useHasLargeText();
  useSpokenOnIos(detail ? `${title}. ${detail}` : title);
  const buttons = actions.map(({ icon: actionIcon, ...action }) =>
    hasLargeText && actionIcon ? (
      <IconButton key={action.label} icon={actionIcon} {...action} />
    ) : (
      <Button key={action.label} kind="plain" {...action} />
    ),
  );
  const isInline =
    actions.length === 1 && !children && (!hasLargeText || Boolean(actions[0]?.icon));
  return (
    <Docked>
      <View role="status" aria-live="polite" style={styles.banner}>
        <View style={styles.row}>
          {!hasLargeText && <Icon name={icon} />}
          <View style={styles.words}>
            <Text style={styles.title}>{title}</Text>
            {detail && <Text kind="quiet">{detail}</Text>}
          </View>
          {isInline && buttons}
        </View>
        {children}
        {!isInline && buttons.length > 0 && <View style={styles.actions}>{buttons}</View>}
      </View>
    </Docked>
  );
};
