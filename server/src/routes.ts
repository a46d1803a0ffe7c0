import { accountRoutes } from "./auth/accountRoutes";
import { signInRoutes } from "./auth/signInRoutes";
import { deletionRoutes } from "./deletion/routes";
import { exportRoutes } from "./export/routes";
import { flagRoutes } from "./flags/routes";
import type { Routes } from "./http/route";
import { serviceRoutes } from "./http/serviceRoutes";
import { insightRoutes } from "./insights/routes";
import { streamRoutes } from "./live/routes";
import { ratingRoutes } from "./load/ratingRoutes";
import { sessionRoutes } from "./load/sessionRoutes";
import { magicLinkRoutes } from "./magicLink/routes";
import { noteRoutes } from "./monitoring/noteRoutes";
import { monitoringRoutes } from "./monitoring/routes";
import { pushRoutes } from "./push/routes";
import { memberRoutes } from "./teams/memberRoutes";
import { teamRoutes } from "./teams/teamRoutes";
import { wellnessRoutes } from "./wellness/routes";

export const ROUTES: Routes[] = [
  serviceRoutes,
  signInRoutes,
  magicLinkRoutes,
  accountRoutes,
  teamRoutes,
  memberRoutes,
  wellnessRoutes,
  sessionRoutes,
  ratingRoutes,
  flagRoutes,
  monitoringRoutes,
  noteRoutes,
  insightRoutes,
  exportRoutes,
  deletionRoutes,
  pushRoutes,
  streamRoutes,
];
