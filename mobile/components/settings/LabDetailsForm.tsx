import { zodResolver } from '@hookform/resolvers/zod';
import { labDetailsSchema, updateLab, type Lab } from '@vialdesk/domain/contracts/labs';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Screen } from '@/components/shell/Screen';
import { Card } from '@/components/ui/Card';
import { FormText } from '@/components/ui/FormFields';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useSaveAndLeave } from '@/hooks/useSaveAndLeave';
import { useWrite } from '@/hooks/useWrite';
import { LabTerms } from './LabTerms';
import { SaveBar } from './SaveBar';

export function LabDetailsForm({ lab }: { lab: Lab }): ReactNode {
  const update = useWrite(updateLab, { refreshes: ['lab'] });
  const form = useForm({
    resolver: zodResolver(labDetailsSchema),
    values: {
      address: lab.address ?? '',
      phone: lab.phone ?? '',
      email: lab.email ?? '',
      upiId: lab.upiId ?? '',
    },
    resetOptions: { keepDirtyValues: true },
  });
  const { control } = form;
  const saving = useSaveAndLeave(form, 'Lab details saved', (_, body) => update.send({ body }));

  return (
    <Screen footer={<SaveBar label="Save" saving={saving} />}>
      <LabTerms lab={lab} />
      <SectionHeading title="Letterhead" note="On reports and receipts" />
      <Card>
        <FormText control={control} name="address" label="Address" multiline />
        <FormText
          control={control}
          name="phone"
          label="Phone"
          inputMode="tel"
          onNext={() => form.setFocus('email')}
        />
        <FormText
          control={control}
          name="email"
          label="Email"
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
          onNext={() => form.setFocus('upiId')}
        />
      </Card>
      <SectionHeading title="Payments" />
      <Card>
        <FormText
          control={control}
          name="upiId"
          label="UPI ID"
          hint="The QR code at the desk pays this ID. Every owner is emailed when it changes."
          placeholder="yourlab@okbank"
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="done"
          onSubmitEditing={saving.submit}
        />
      </Card>
    </Screen>
  );
}
