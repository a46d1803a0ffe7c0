import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { Banner } from "../../../components/banner/banner";
import { dismissFormerTeam, formerTeamAtom } from "../../../state/account/signedIn";
import { inBackground } from "../../../state/store";

/** Says why a member is here again. The server tells a removal from a deleted team to nobody. */
export const FormerTeamBanner = () => {
  const { t } = useTranslation();
  const team = useAtomValue(formerTeamAtom);
  if (!team) return null;
  return (
    <Banner
      icon="information-circle-outline"
      title={t("teamSetup.left", { team: team.name })}
      detail={t(team.wasOwner ? "teamSetup.ownerLeftDetail" : "teamSetup.leftDetail")}
      actions={[{ label: t("common.ok"), onPress: () => inBackground(dismissFormerTeam()) }]}
    />
  );
};
