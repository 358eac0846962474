import {z} from 'zod';

/** In rising order: each role can do all that the ones before it can. */
export const ROLES = ['employee', 'manager', 'superAdmin'] as const;
export const roleSchema = z.enum(ROLES);
export type Role = z.infer<typeof roleSchema>;

export const ROLE_LABELS: Record<Role, string> = {
  employee: 'Employee',
  manager: 'Manager',
  superAdmin: 'Super admin',
};

export const hasRole = (user: {role: Role}, least: Role) =>
  ROLES.indexOf(user.role) >= ROLES.indexOf(least);

/** Who may change a record that someone made. */
export const isOwnerOrSuperAdmin = (
  user: {id: string; role: Role},
  ownerId: string,
) => user.id === ownerId || hasRole(user, 'superAdmin');
