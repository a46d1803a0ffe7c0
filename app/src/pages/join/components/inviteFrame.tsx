import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Page } from "../../../components/page/page";
import { closeInvitation } from "../../../state/team/invitation";
import type { Invite } from "../useInvitePreview";

/** What each way in is given. */
export interface WayInProps {
  invite: Invite;
  /** The team's name, or why it is not known yet. */
  heading: ReactNode;
}

interface InviteFrameProps {
  footer?: ReactNode;
  children: ReactNode;
}

export const InviteFrame = (props: InviteFrameProps) => {
  const { t } = useTranslation();
  return (
    <Page
      title={t("join.title")}
      action={{ icon: "close", label: t("join.close"), onPress: closeInvitation }}
      {...props}
    />
  );
};
