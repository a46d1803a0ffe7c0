import { useAtom } from "jotai";
import { useTranslation } from "react-i18next";
import { uncopiedTextAtom } from "../../device/uncopiedText";
import { TextField } from "../textField/textField";
import { Dialog } from "./dialog";

/** Opens for any Copy or Share that the browser refuses. */
export const CopyByHandDialog = () => {
  const { t } = useTranslation();
  const [text, setText] = useAtom(uncopiedTextAtom);
  if (text === null) return null;
  return (
    <Dialog
      title={t("copyByHand.title")}
      message={t("copyByHand.message")}
      closeLabel={t("common.ok")}
      onClose={() => setText(null)}
    >
      <TextField
        label={t("copyByHand.label")}
        value={text}
        multiline
        numberOfLines={6}
        readOnly
        autoFocus
        selectTextOnFocus
      />
    </Dialog>
  );
};
