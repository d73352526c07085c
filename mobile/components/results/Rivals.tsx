import type { ReactNode } from 'react';
import { formatTime } from '@vialdesk/domain/calendar';
import type { Param } from '@vialdesk/domain/contracts/lab-tests';
import type { Result, ResultEntry } from '@vialdesk/domain/contracts/order-parts';
import { entriesOf } from '@vialdesk/domain/results/merge';
import { valueText } from '@vialdesk/domain/results/values';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import type { ResultSheet } from '@/services/resultSheet';
import { FlagBadge } from './FlagBadge';

interface Props {
  param: Param;
  result: Result;
  sheet: ResultSheet;
  isLocked: boolean;
}

export function Rivals({ param, result, sheet, isLocked }: Props): ReactNode {
  function keep({ value, notPerformed }: ResultEntry): Promise<boolean> {
    sheet.forget(param.key);
    sheet.type(param.key, notPerformed ? { notPerformed } : { value: value ?? '' });
    return sheet.save();
  }

  return (
    <>
      <Banner
        tone="warning"
        icon="git-compare-outline"
        title="The values differ"
        message="Keep one, or enter the right one."
      />
      {entriesOf(result).map((entry) => (
        <Row
          key={entry.value ?? entry.notPerformed}
          bare
          title={valueText(param, entry.value)}
          subtitle={`${entry.enteredByName} · ${formatTime(entry.enteredAt)}`}
          trailing={<FlagBadge flag={entry.flag} />}
          action={
            <Button
              compact
              variant="secondary"
              label="Keep"
              aria-label={`Keep ${valueText(param, entry.value)}`}
              disabled={isLocked}
              onPress={() => keep(entry)}
            />
          }
        />
      ))}
    </>
  );
}
