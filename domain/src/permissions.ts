export const roles = ['owner', 'technician', 'frontdesk'] as const;
export type Role = (typeof roles)[number];

export const roleLabels: Record<Role, string> = {
  owner: 'Owner',
  technician: 'Technician',
  frontdesk: 'Front desk',
};

/** Who may do what. The server's checks and the app's buttons both read this table. */
const grants = {
  /** Bookings, orders, reports, alerts, an order's due, and one's own profile and feed. */
  seeWork: ['owner', 'technician', 'frontdesk'],
  answerBookings: ['owner', 'frontdesk'],
  /** Steps, results, reports and closing a panic alert. */
  runPipeline: ['owner', 'technician'],
  /** Dues, collections, the cheque register and one's own cash handover. */
  collectDues: ['owner', 'frontdesk'],
  seeDisposals: ['owner', 'technician'],
  decideDisposals: ['owner'],
  /** Revenue, ledger, GST, settlements, and the lab's quality figures. */
  seeAccounts: ['owner'],
  /** Reversals, cancellations, confirming handovers, and money taken but not applied. */
  correctAccounts: ['owner'],
  /** Staff and lab details. */
  manageLab: ['owner'],
  /** Sending the items that a colleague left queued on a shared phone. */
  sendForOthers: ['owner'],
} as const satisfies Record<string, readonly Role[]>;

export type Ability = keyof typeof grants;

export function rolesThatCan(ability: Ability): readonly Role[] {
  return grants[ability];
}

export function can(role: Role, ability: Ability): boolean {
  return rolesThatCan(ability).includes(role);
}
