import { zodResolver } from '@hookform/resolvers/zod';
import { formatPhone } from '@vialdesk/domain/accounts/identifier';
import { newStaffSchema, type NewStaff, type Staff } from '@vialdesk/domain/contracts/staff';
import { roleLabels, type Role } from '@vialdesk/domain/permissions';
import type { ReactNode } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { Card } from '@/components/ui/Card';
import { FormChoices, FormText } from '@/components/ui/FormFields';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { optionsOf } from '@/utils/options';

type StaffForm = UseFormReturn<z.input<typeof newStaffSchema>, unknown, NewStaff>;

export function useStaffForm(member?: Staff): StaffForm {
  return useForm({
    resolver: zodResolver(newStaffSchema),
    values: {
      name: member?.name ?? '',
      role: member?.role ?? 'technician',
      email: member?.email ?? '',
      phone: formatPhone(member?.phone ?? ''),
      qualification: member?.qualification ?? '',
      registrationNo: member?.registrationNo ?? '',
    },
    resetOptions: { keepDirtyValues: true },
  });
}

const roleHints: Record<Role, string> = {
  owner: 'Does everything, and alone sees revenue and manages staff.',
  technician: 'Runs samples, enters results and releases reports.',
  frontdesk: 'Answers bookings and collects payments.',
};

interface Props {
  form: StaffForm;
  emailHint: string;
  onSubmit(): void;
}

export function StaffFields({ form, emailHint, onSubmit }: Props): ReactNode {
  const { control } = form;
  const role = useWatch({ control, name: 'role' });

  return (
    <>
      <Card>
        <FormText
          control={control}
          name="name"
          label="Name"
          autoCapitalize="words"
          autoCorrect={false}
          onNext={() => form.setFocus('email')}
        />
        <FormText
          control={control}
          name="email"
          label="Email"
          hint={emailHint}
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
          onNext={() => form.setFocus('phone')}
        />
        <FormText
          control={control}
          name="phone"
          label="Phone (optional)"
          inputMode="tel"
          onNext={() => form.setFocus('qualification')}
        />
        <FormChoices
          control={control}
          name="role"
          label="Role"
          showLabel
          options={optionsOf(roleLabels)}
          hint={roleHints[role]}
        />
      </Card>
      <SectionHeading title="On reports they release" note="Optional" />
      <Card>
        <FormText
          control={control}
          name="qualification"
          label="Qualification"
          placeholder="Such as MD Pathology"
          autoCorrect={false}
          onNext={() => form.setFocus('registrationNo')}
        />
        <FormText
          control={control}
          name="registrationNo"
          label="Registration number"
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="done"
          onSubmitEditing={onSubmit}
        />
      </Card>
    </>
  );
}
