export const ROLES = ["owner", "staff", "athlete"] as const;
export type Role = (typeof ROLES)[number];

export const isStaff = (role: Role | null): boolean => role === "owner" || role === "staff";
