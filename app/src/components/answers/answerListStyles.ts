import { themedStyles } from "../../themes/useTheme";

export const useAnswerListStyles = themedStyles(() => ({ list: { gap: 4 } }));
