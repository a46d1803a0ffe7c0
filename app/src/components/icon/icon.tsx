import { Ionicons, type IoniconsIconName } from "@react-native-vector-icons/ionicons/static";
import { useTheme } from "../../themes/useTheme";

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decoration only: the control around it carries the label. */
export const Icon = ({ name, size = 22, color }: IconProps) => {
  const theme = useTheme();
  // A new element for a new glyph, since a translated page does not show a change to the old one.
  return (
    <Ionicons key={name} aria-hidden name={name} size={size} color={color ?? theme.highlight} />
  );
};
