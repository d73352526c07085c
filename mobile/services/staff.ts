import { listAuditEntries, type AuditEntry } from '@vialdesk/domain/contracts/audit';
import type { Page } from '@vialdesk/domain/contracts/fields';
import { getPasswordState, type PasswordState } from '@vialdesk/domain/contracts/me';
import { getStaff, listStaff, type Staff } from '@vialdesk/domain/contracts/staff';
import {
  filling,
  pagedResource,
  resource,
  type PagedResource,
  type Resource,
} from './cache/resource';

export const memberResource = (id: string): Resource<Staff> =>
  resource(getStaff, { params: { id } }, { topics: ['staff'], id });

export const staffResource = (): PagedResource<Page<Staff>> =>
  pagedResource(
    listStaff,
    { query: {} },
    {
      topics: ['staff'],
      fills: ({ items }) => items.map((member) => filling(memberResource(member.id), member)),
    },
  );

export const changeLogResource = (staffId?: string): PagedResource<Page<AuditEntry>> =>
  pagedResource(listAuditEntries, { query: { staffId } }, { topics: ['staff', 'lab'] });

export const passwordStateResource = (): Resource<PasswordState> =>
  resource(getPasswordState, {}, { topics: ['staff'], keep: false });
