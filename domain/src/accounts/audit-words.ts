import type { AuditEntry, AuditField } from '../contracts/audit';
import { roleLabels, type Role } from '../permissions';
import { formatPhone } from './identifier';

const fieldLabels: Record<Exclude<AuditField, 'added' | 'active'>, string> = {
  role: 'Role',
  name: 'Name',
  email: 'Email',
  phone: 'Phone',
  qualification: 'Qualification',
  registrationNo: 'Registration number',
  address: 'Address',
  upiId: 'UPI ID',
};

function valueInWords(field: AuditField, value: string): string {
  if (field === 'role' || field === 'added') return roleLabels[value as Role];
  return field === 'phone' ? formatPhone(value) : value;
}

/** `Role changed from Technician to Front desk`. */
export function describeChange(change: Pick<AuditEntry, 'field' | 'before' | 'after'>): string {
  const { field } = change;
  const before = change.before && valueInWords(field, change.before);
  const after = change.after && valueInWords(field, change.after);
  if (field === 'added') return `Added as ${after}`;
  if (field === 'active') return after === 'true' ? 'Reactivated' : 'Deactivated';
  if (!before) return `${fieldLabels[field]} set to ${after}`;
  if (!after) return `${fieldLabels[field]} removed (it was ${before})`;
  return `${fieldLabels[field]} changed from ${before} to ${after}`;
}
