export const ROLES = ["owner", "staff", "athlete"] as const;
export type Role = (typeof ROLES)[number];

const ROLES_ADMITTED = {
  member: ROLES,
  athlete: ["athlete"],
  staff: ["owner", "staff"],
  owner: ["owner"],
} as const;

/** Who may make a call. */
export type Access = "public" | "signedIn" | keyof typeof ROLES_ADMITTED;

/** Whether a signed-in user may. `role` is null without a team. */
export const isAdmitted = (access: Access, role: Role | null): boolean =>
  access === "public" ||
  access === "signedIn" ||
  ROLES_ADMITTED[access].some((admitted) => admitted === role);

export const isStaff = (role: Role | null): boolean => isAdmitted("staff", role);

/** Whether a membership is that of someone who is an athlete of the team now. */
export const isActiveAthlete = ({ role, status }: { role: Role; status: string }): boolean =>
  role === "athlete" && status === "active";
