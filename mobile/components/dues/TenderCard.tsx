import { formatDay } from '@vialdesk/domain/calendar';
import { exceeds, formatRupees } from '@vialdesk/domain/money/amount';
import { changeOf } from '@vialdesk/domain/payments/allocation';
import { whyChequeIsStale } from '@vialdesk/domain/payments/limits';
import { methodLabels, type Method } from '@vialdesk/domain/payments/methods';
import { repeatedReference, whyReferenceIsRefused } from '@vialdesk/domain/payments/references';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Choices } from '@/components/ui/Choices';
import { FormAmount, FormDate, FormText } from '@/components/ui/FormFields';
import { Inline } from '@/components/ui/Inline';
import { Strip } from '@/components/ui/Strip';
import { Text } from '@/components/ui/Text';
import { wrapsBelow } from '@/components/ui/wrapsBelow';
import { useReferenceWarning } from '@/hooks/usePayments';
import type { Tenders } from '@/hooks/useTenders';
import { useToday } from '@/hooks/useToday';
import { optionsOf } from '@/utils/options';
import { amountSoFar } from '@/utils/tenderForm';
import { UpiCode } from './UpiCode';

interface Props {
  tenders: Tenders;
  place: number;
  orderIds: string[];
  onSubmit(): void;
}

interface Detail {
  name: 'cashGiven' | 'reference' | 'cardLast4' | 'chequeNo';
  label: string;
  placeholder?: string;
  inputMode?: 'numeric';
}

const details: Record<Method, Detail[]> = {
  cash: [{ name: 'cashGiven', label: 'Cash given', placeholder: 'Exact' }],
  upi: [{ name: 'reference', label: 'UPI reference', placeholder: '12-digit UTR' }],
  card: [
    { name: 'cardLast4', label: 'Last four digits', placeholder: 'Optional', inputMode: 'numeric' },
    { name: 'reference', label: 'Approval code or slip reference' },
  ],
  cheque: [
    { name: 'chequeNo', label: 'Cheque number', inputMode: 'numeric' },
    { name: 'reference', label: 'Reference', placeholder: 'Bank’s name' },
  ],
};

export function TenderCard({ tenders, place, orderIds, onSubmit }: Props): ReactNode {
  const { form, keys } = tenders;
  const { control } = form;
  const at = `tenders.${place}` as const;
  const tender = tenders.typed[place] ?? form.getValues(at);
  const { method, chequeDate } = tender;
  const warning =
    useReferenceWarning(tender) ?? repeatedReference(tender, tenders.typed.slice(0, place));
  const forbidden = whyReferenceIsRefused(tender) ?? undefined;
  const today = useToday();
  const amount = amountSoFar(tender.amount);
  const cashGiven = amountSoFar(tender.cashGiven);

  /** Enter moves to the detail at this index, or records once there are no more. */
  function onEnter(index: number): { onNext?(): void; onSubmitEditing?(): void } {
    const next = details[method][index];
    return next
      ? { onNext: () => form.setFocus(`${at}.${next.name}`) }
      : { onSubmitEditing: onSubmit };
  }

  function choose(chosen: Method): void {
    if (chosen === method) return;
    form.setValue(`${at}.method`, chosen);
    // A reference belongs to its method, and only a card's is checked for a card number.
    form.setValue(`${at}.reference`, '');
    form.clearErrors(at);
  }

  return (
    <Card label={`Payment ${place + 1}`}>
      <Choices label="Method" options={optionsOf(methodLabels)} value={method} onChange={choose} />
      <Inline wrap gap="md" align="flex-start" style={styles.centred}>
        <Inline wrap align="flex-start" style={styles.fields}>
          <FormAmount
            control={control}
            name={`${at}.amount`}
            label="Amount"
            style={styles.field}
            onChangeText={() => {
              form.setValue(`${at}.isTyped`, true);
              tenders.refill();
            }}
            {...onEnter(0)}
          />
          {details[method].map(({ name, ...look }, index) => {
            const Field = name === 'cashGiven' ? FormAmount : FormText;
            return (
              <Field
                key={`${method} ${name}`}
                control={control}
                name={`${at}.${name}`}
                autoCapitalize="characters"
                autoCorrect={false}
                style={method === 'upi' ? styles.whole : styles.field}
                error={name === 'reference' ? forbidden : undefined}
                {...look}
                {...onEnter(index + 1)}
              />
            );
          })}
          {method === 'cheque' && (
            <FormDate
              control={control}
              name={`${at}.chequeDate`}
              label="Cheque date"
              error={whyChequeIsStale(tender, today)?.message}
              style={styles.field}
            />
          )}
        </Inline>
        {method === 'upi' && <UpiCode amount={amount} orderIds={orderIds} />}
      </Inline>
      {method === 'cash' && exceeds(cashGiven, amount) && (
        <Strip
          icon="return-down-back"
          text={
            <>
              Give back{' '}
              <Text variant="title">{formatRupees(changeOf([{ method, amount, cashGiven }]))}</Text>
            </>
          }
        />
      )}
      {method === 'cheque' && chequeDate > today && (
        <Strip icon="time-outline" text={`Post-dated: deposit it on ${formatDay(chequeDate)}.`} />
      )}
      {warning && !forbidden ? (
        <Banner tone="warning" title={warning} message="Check it before recording." />
      ) : null}
      {keys.length > 1 && (
        <Button
          variant="link"
          icon="close"
          label="Remove"
          aria-label={`Remove payment ${place + 1}`}
          onPress={() => tenders.remove(place)}
          style={styles.remove}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  centred: { justifyContent: 'center' },
  fields: wrapsBelow(160),
  field: { flexGrow: 1, flexBasis: '40%', minWidth: 124 },
  whole: { flexBasis: '100%' },
  remove: { alignSelf: 'flex-end', marginVertical: -10 },
});
