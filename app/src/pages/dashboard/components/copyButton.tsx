import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { SmallButton } from "../../../components/button/smallButton";
import { copyText } from "../../../device/share";
import { report } from "../../../state/store";

const CONFIRMED_MS = 2_500;

interface CopyButtonProps {
  label: string;
  text: () => string;
  isDense: boolean;
}

export const CopyButton = ({ label, text, isDense }: CopyButtonProps) => {
  const { t } = useTranslation();
  const { mutate, reset, data } = useMutation({ mutationFn: copyText, onError: report });
  const isCopied = data === "copied";
  useEffect(() => {
    if (!isCopied) return;
    const timer = setTimeout(reset, CONFIRMED_MS);
    return () => clearTimeout(timer);
  }, [isCopied, reset]);
  return (
    <SmallButton
      label={isCopied ? t("chasing.copied") : label}
      isDense={isDense}
      onPress={() => mutate(text())}
    />
  );
};
