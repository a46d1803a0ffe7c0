import { isAnswered } from "@athlete-monitor/domain/answered";
import { atom, useAtom, useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { installPromptAtom } from "../../device/install";
import { inBackground } from "../../state/store";
import { useRecords } from "../../state/athlete/useRecords";
import { Banner } from "../banner/banner";

const isSettledAtom = atom(false);

/** Only with a first check-in, so that it never nags. Settings keeps the button. */
export const InstallOffer = () => {
  const { t } = useTranslation();
  const prompt = useAtomValue(installPromptAtom);
  const [isSettled, setIsSettled] = useAtom(isSettledAtom);
  const isFirst = useRecords().entries.filter(isAnswered).length === 1;
  if (!prompt || isSettled || !isFirst) return null;
  const install = () => {
    setIsSettled(true);
    inBackground(prompt.show());
  };
  return (
    <Banner
      icon="download-outline"
      title={t("install.offer")}
      detail={t("install.offerDetail")}
      actions={[
        { label: t("install.notNow"), onPress: () => setIsSettled(true) },
        { label: t("install.action"), onPress: install },
      ]}
    />
  );
};
