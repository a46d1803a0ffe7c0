import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Dialog } from "../../../../components/dialog/dialog";
import { Heading, Text } from "../../../../components/text/text";
import { useSignedIn, useTeam } from "../../../../state/account/useSignedIn";

interface ReadersDialogProps {
  onClose: () => void;
}

/** Everyone who can read the check-in, and where to take what they should not all read. */
export const ReadersDialog = ({ onClose }: ReadersDialogProps) => {
  const { t } = useTranslation();
  const { staffNames } = useSignedIn().me;
  const { contact } = useTeam();
  return (
    <Dialog
      title={t("readers.title")}
      message={t("readers.all")}
      closeLabel={t("notices.read")}
      onClose={onClose}
    >
      <View>
        {staffNames.map((name, index) => (
          <Text key={index} kind="strong">
            {name}
          </Text>
        ))}
      </View>
      <View>
        <Heading>{t("readers.private")}</Heading>
        <Text selectable>{contact ?? t("result.talkToAnAdult")}</Text>
      </View>
    </Dialog>
  );
};
