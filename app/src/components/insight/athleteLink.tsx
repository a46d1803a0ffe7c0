import { useLinkProps } from "@react-navigation/native";
import type { StackRoutes } from "../../helpers/routes";
import { Text } from "../text/text";
import { useInsightStyles } from "./insightStyles";

interface AthleteLinkProps {
  athleteId: string;
  name: string;
}

/** A name within a sentence. In a browser it has the page's address, so it opens in a new tab too. */
export const AthleteLink = ({ athleteId, name }: AthleteLinkProps) => {
  const styles = useInsightStyles();
  const link = useLinkProps<StackRoutes>({ screen: "Athlete", params: { athleteId } });
  return (
    <Text {...link} kind="value" style={[styles.roomy, styles.link]}>
      {name}
    </Text>
  );
};
