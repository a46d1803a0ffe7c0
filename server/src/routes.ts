import { accountRoutes } from "./auth/accountRoutes";
import { signInRoutes } from "./auth/signInRoutes";
import { flagRoutes } from "./flags/routes";
import type { Routes } from "./http/route";
import { serviceRoutes } from "./http/serviceRoutes";
import { streamRoutes } from "./live/routes";
import { ratingRoutes } from "./load/ratingRoutes";
import { sessionRoutes } from "./load/sessionRoutes";
import { noteRoutes } from "./monitoring/noteRoutes";
import { monitoringRoutes } from "./monitoring/routes";
import { memberRoutes } from "./teams/memberRoutes";
import { teamRoutes } from "./teams/teamRoutes";
import { wellnessRoutes } from "./wellness/routes";

export const ROUTES: Routes[] = [
  serviceRoutes,
  signInRoutes,
  accountRoutes,
  teamRoutes,
  memberRoutes,
  wellnessRoutes,
  sessionRoutes,
  ratingRoutes,
  flagRoutes,
  monitoringRoutes,
  noteRoutes,
  streamRoutes,
];
