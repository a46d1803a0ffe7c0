import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { copyText } from "../../device/share";
import { ErrorBanner } from "../banner/errorBanner";
import { Button } from "../button/button";

interface CopyLinkButtonProps {
  link: string;
  label: string;
}

/** No link opens in an iPhone's installed app, so it is carried there by pasting. */
export const CopyLinkButton = ({ link, label }: CopyLinkButtonProps) => {
  const { t } = useTranslation();
  // Safari lets only a tap's own turn write to the clipboard, which a mutation's function may miss.
  const copy = useMutation({ mutationFn: (copying: ReturnType<typeof copyText>) => copying });
  const isCopied = copy.data === "copied";
  return (
    <>
      <ErrorBanner error={copy.error} />
      <Button
        kind="outlined"
        icon={isCopied ? "checkmark" : "copy-outline"}
        label={isCopied ? t("install.copied") : label}
        onPress={() => copy.mutate(copyText(link))}
      />
    </>
  );
};
