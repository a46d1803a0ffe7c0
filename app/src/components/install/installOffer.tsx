import { atom, useAtom, useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { installPromptAtom } from "../../device/install";
import { inBackground } from "../../state/store";
import { useRecords } from "../../state/athlete/useRecords";
import { Banner } from "../banner/banner";

const isAnsweredAtom = atom(false);

/** Only with a first check-in, so that it never nags. Settings keeps the button. */
export const InstallOffer = () => {
  const { t } = useTranslation();
  const prompt = useAtomValue(installPromptAtom);
  const [isAnswered, setIsAnswered] = useAtom(isAnsweredAtom);
  const isFirst = useRecords().entries.length === 1;
  if (!prompt || isAnswered || !isFirst) return null;
  const install = () => {
    setIsAnswered(true);
    inBackground(prompt.show());
  };
  return (
    <Banner
      icon="download-outline"
      title={t("install.offer")}
      detail={t("install.offerDetail")}
      actions={[
        { label: t("install.notNow"), onPress: () => setIsAnswered(true) },
        { label: t("install.action"), onPress: install },
      ]}
    />
  );
};
