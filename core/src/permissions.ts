export const ROLES = [
  'owner',
  'manager',
  'door',
  'host',
  'server',
  'promoter',
] as const;
export type Role = (typeof ROLES)[number];

const managers = ['owner', 'manager'] as const;

/** Whatever is not granted here is refused. */
const grants = {
  'venue.read': ROLES,
  'venue.edit': ['owner'],
  'staff.manage': managers,
  'setup.manage': managers,
  'events.manage': managers,
  'refunds.issue': managers,
  'reports.read': managers,
  'night.close': managers,
  'door.open': [...managers, 'door', 'host'],
  'door.scan': [...managers, 'door'],
  'door.count': [...managers, 'door'],
  'door.charge': [...managers, 'door'],
  // Without the matching `all`, a role reaches only its own rows.
  'sales.read': [...managers, 'door'],
  'sales.all': managers,
  'guests.read': [...managers, 'door', 'host', 'promoter'],
  'guests.edit': [...managers, 'host', 'promoter'],
  'guests.all': [...managers, 'door', 'host'],
  'reservations.read': [...managers, 'door', 'host', 'server'],
  'reservations.edit': [...managers, 'host'],
  'reservations.all': [...managers, 'door', 'host'],
  'customers.lookUp': [...managers, 'host'],
  'customers.manage': managers,
  'promoters.read': [...managers, 'promoter'],
  'promoters.manage': managers,
  'promoters.own': ['promoter'],
} satisfies Record<string, readonly Role[]>;

export type Permission = keyof typeof grants;

export const can = (role: Role, permission: Permission) =>
  (grants[permission] as readonly Role[]).includes(role);

/** Only an owner grants or removes the roles that manage staff. */
export const canManageRole = (actor: Role, target: Role) =>
  actor === 'owner' ||
  (can(actor, 'staff.manage') && !can(target, 'staff.manage'));
