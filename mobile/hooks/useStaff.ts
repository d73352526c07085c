import type { AuditEntry } from '@vialdesk/domain/contracts/audit';
import type { Page } from '@vialdesk/domain/contracts/fields';
import type { PasswordState } from '@vialdesk/domain/contracts/me';
import type { Staff } from '@vialdesk/domain/contracts/staff';
import {
  changeLogResource,
  memberResource,
  passwordStateResource,
  staffResource,
} from '@/services/staff';
import { usePagedResource, useResource, type Loaded, type LoadedPages } from './useResource';

export function useStaff(): LoadedPages<Page<Staff>> {
  return usePagedResource(staffResource());
}

export function useStaffMember(id: string): Loaded<Staff> {
  return useResource(memberResource(id));
}

export function useChangeLog(staffId?: string): LoadedPages<Page<AuditEntry>> {
  return usePagedResource(changeLogResource(staffId));
}

export function usePasswordState(): Loaded<PasswordState> {
  return useResource(passwordStateResource());
}
