import { atom, useAtomValue } from "jotai";
import { unwrap } from "jotai/utils";
import type { ComponentType } from "react";

/** Like React's `lazy`, but without the 300 ms for which Suspense holds its fallback on screen. */
const deferred = <Props extends object>(load: () => Promise<{ default: ComponentType<Props> }>) => {
  const moduleAtom = unwrap(atom(load));
  return function DeferredPage(props: Props) {
    const loaded = useAtomValue(moduleAtom);
    return loaded && <loaded.default {...props} />;
  };
};

// Their code first runs when they are opened, so that it adds nothing to the check-in's launch.
export const SignInPage = deferred(() => import("../pages/signIn/signInPage"));
export const JoinPage = deferred(() => import("../pages/join/joinPage"));
export const InviteDialog = deferred(() => import("../pages/join/inviteDialog"));
export const TeamSetupPage = deferred(() => import("../pages/teamSetup/teamSetupPage"));
export const HistoryPage = deferred(() => import("../pages/history/historyPage"));
export const RateSessionPage = deferred(() => import("../pages/rateSession/rateSessionPage"));
export const OwnSessionPage = deferred(() => import("../pages/ownSession/ownSessionPage"));
export const DashboardPage = deferred(() => import("../pages/dashboard/dashboardPage"));
export const InvitePage = deferred(() => import("../pages/invite/invitePage"));
export const AthletePage = deferred(() => import("../pages/athlete/athletePage"));
export const SessionsPage = deferred(() => import("../pages/sessions/sessionsPage"));
export const SessionPage = deferred(() => import("../pages/sessions/session/sessionPage"));
export const RateEveryonePage = deferred(
  () => import("../pages/sessions/rateEveryone/rateEveryonePage"),
);
export const SessionFormPage = deferred(
  () => import("../pages/sessions/sessionForm/sessionFormPage"),
);
export const InsightsPage = deferred(() => import("../pages/insights/insightsPage"));
export const SettingsPage = deferred(() => import("../pages/settings/settingsPage"));
export const NewPasswordPrompt = deferred(() => import("../pages/settings/newPasswordPrompt"));
export const RosterPage = deferred(() => import("../pages/settings/roster/rosterPage"));
export const GroupPage = deferred(() => import("../pages/settings/roster/group/groupPage"));
export const ImportPage = deferred(() => import("../pages/settings/import/importPage"));
