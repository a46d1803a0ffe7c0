import { atom } from "jotai";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { needsHomeScreen } from "../../device/install";
import { Card } from "../card/card";
import { Icon, type IconName } from "../icon/icon";
import { Text } from "../text/text";
import { useHomeScreenStepsStyles } from "./homeScreenStepsStyles";

/** The steps stand in for a sign-up form, until their reader chooses to stay in the browser. */
export const isInstallAskedAtom = atom(needsHomeScreen);

interface HomeScreenStepsProps {
  /** What to do in the installed app. */
  lastStep: string;
}

export const HomeScreenSteps = ({ lastStep }: HomeScreenStepsProps) => {
  const { t } = useTranslation();
  const styles = useHomeScreenStepsStyles();
  const steps: [IconName, string][] = [
    ["share-outline", t("install.share")],
    ["add-circle-outline", t("install.add")],
    ["phone-portrait-outline", lastStep],
  ];
  return (
    <Card role="list" style={styles.steps}>
      {steps.map(([icon, words], index) => (
        <View key={icon} role="listitem" style={styles.step}>
          <Text kind="value">{`${index + 1}`}</Text>
          <Text style={styles.words}>{words}</Text>
          <Icon name={icon} size={26} />
        </View>
      ))}
    </Card>
  );
};
