import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useWaitingRatings } from "../../state/athlete/useRecords";
import { Banner } from "../banner/banner";

export const RatingsBanner = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useWaitingRatings().length;
  if (count === 0) return null;
  return (
    <Banner
      icon="stopwatch-outline"
      title={t("ratingsWaiting.title", { count })}
      actions={[
        { label: t("ratingsWaiting.action"), onPress: () => navigation.navigate("RateSession") },
      ]}
    />
  );
};
