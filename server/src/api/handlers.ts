import type { Handlers } from "../access/serveCalls";
import type { Context, RouteContext } from "../context/context";
import { accountRoutes } from "../auth/accountRoutes";
import { signInRoutes } from "../auth/signInRoutes";
import { deletionRoutes } from "../deletion/routes";
import { exportRoutes } from "../export/routes";
import type { App } from "../http/route";
import { importRoutes } from "../imports/routes";
import { ownSessionRoutes } from "../load/ownSessionRoutes";
import { groupRoutes } from "../teams/groupRoutes";
import { serviceRoutes } from "./serviceRoutes";
import { insightRoutes } from "../insights/routes";
import { streamRoutes } from "../live/routes";
import { ratingRoutes } from "../load/ratingRoutes";
import { sessionRoutes } from "../load/sessionRoutes";
import { magicLinkRoutes } from "../magicLink/routes";
import { markRoutes } from "../monitoring/markRoutes";
import { noteRoutes } from "../monitoring/noteRoutes";
import { monitoringRoutes } from "../monitoring/routes";
import { pushRoutes } from "../push/routes";
import { inviteRoutes } from "../teams/inviteRoutes";
import { memberRoutes } from "../teams/memberRoutes";
import { teamRoutes } from "../teams/teamRoutes";
import { weekRoutes } from "../week/routes";
import { wellnessRoutes } from "../wellness/routes";

/** Its type makes a call that nothing handles a compile error. */
const handlersIn = (context: RouteContext, app: App): Handlers => ({
  ...serviceRoutes(context, app),
  ...signInRoutes(context),
  ...magicLinkRoutes(context, app),
  ...accountRoutes(context),
  ...teamRoutes(context),
  ...inviteRoutes(context),
  ...memberRoutes(context),
  ...groupRoutes(context),
  ...weekRoutes(context),
  ...wellnessRoutes(context),
  ...sessionRoutes(context),
  ...ratingRoutes(context),
  ...ownSessionRoutes(context),
  ...markRoutes(context),
  ...monitoringRoutes(context),
  ...noteRoutes(context),
  ...insightRoutes(context, app),
  ...exportRoutes(context),
  ...importRoutes(context),
  ...deletionRoutes(context, app),
  ...pushRoutes(context),
  ...streamRoutes(context),
});

export const handlersOf = (asServer: Context, app: App): Handlers => {
  const { db, settings, now, live } = asServer;
  return handlersIn({ db, settings, now, live, asServer }, app);
};
