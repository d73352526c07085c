import { memo, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import type { PreviousValue } from '@vialdesk/domain/contracts/order-parts';
import { hintFor, previousText } from '@vialdesk/domain/results/hints';
import { needsNote } from '@vialdesk/domain/results/rows';
import { MAX_NOTE, MAX_TEXT_VALUE, MIN_ACK_NOTE } from '@vialdesk/domain/results/terms';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Choices } from '@/components/ui/Choices';
import { Inline } from '@/components/ui/Inline';
import { Stack } from '@/components/ui/Stack';
import { Strip } from '@/components/ui/Strip';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { wrapsBelow } from '@/components/ui/wrapsBelow';
import { fonts } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { FlagBadge } from './FlagBadge';
import { PanicCall } from './PanicCall';
import { limitsText, RangeBar } from './RangeBar';
import { Rivals } from './Rivals';
import { useRowEntry, type RowSetting } from './useRowEntry';

interface Props extends RowSetting {
  orderId: string;
  previous: PreviousValue | undefined;
  isFirstBlank: boolean;
}

// React Compiler does not memoise within a list, and each saved value would redraw the whole sheet.
export const EntryRow = memo(function EntryRow({
  orderId,
  previous,
  isFirstBlank,
  ...setting
}: Props): ReactNode {
  const { param, result, sheet, cursor, place, isLocked } = setting;
  const {
    text,
    note,
    read,
    problem,
    isPanic,
    cardRef,
    valueRef,
    noteRef,
    commit,
    advance,
    choose,
  } = useRowEntry(setting);
  const value = read?.value ?? null;
  const hint = hintFor(param, value, previous);
  const limits = limitsText(param);
  const typing = { onFocus: () => cursor.arriveAt(place), onBlur: commit, onNext: advance };
  const field = {
    ...typing,
    label: param.name,
    hideLabel: true,
    value: text,
    readOnly: isLocked,
    autoFocus: isFirstBlank,
    onChangeText: (typed: string) => sheet.type(param.key, { value: typed }),
  };

  useAnnouncement(problem ?? (isPanic && `${param.name} is a panic value`));

  return (
    <Card
      ref={cardRef}
      style={selfContained}
      variant={isPanic ? 'panic' : 'plain'}
      label={`${param.name} result`}
    >
      <Inline>
        <Inline wrap gap="xs" style={styles.lead}>
          <Stack gap="none" style={styles.names}>
            <Text variant="title">{param.name}</Text>
            {limits ? <Text variant="caption">{limits}</Text> : null}
          </Stack>
          <FlagBadge flag={read?.flag} />
        </Inline>
        {param.kind === 'numeric' && (
          <TextField
            {...field}
            ref={valueRef}
            inputMode="decimal"
            // An iPhone would add a bar with a second Next key under the strip's.
            returnKeyType={Platform.OS === 'ios' ? undefined : 'next'}
            maxLength={30}
            style={styles.number}
            inputStyle={styles.digits}
          />
        )}
      </Inline>
      {param.kind === 'numeric' && (
        <Inline>
          <Stack grow>
            <RangeBar param={param} value={value} />
          </Stack>
          <Text variant="caption" align="center" style={styles.number}>
            {param.unit}
          </Text>
        </Inline>
      )}
      {param.kind === 'text' && (
        <TextField
          {...field}
          ref={valueRef}
          multiline
          onNext={undefined}
          maxLength={MAX_TEXT_VALUE}
          suffix={param.unit || undefined}
        />
      )}
      {param.kind === 'choice' && (
        <Choices
          label={param.name}
          layout="wrap"
          options={param.options.map((option) => ({ value: option.value, label: option.value }))}
          value={text}
          disabled={isLocked}
          onChange={choose}
        />
      )}
      {problem ? (
        <Inline>
          <Text role="alert" variant="caption" colour="panic" grow>
            {problem}
          </Text>
          <Button variant="link" label="Undo" onPress={() => sheet.forget(param.key)} />
        </Inline>
      ) : null}
      {result?.notPerformed && !text ? (
        <Strip icon="remove-circle-outline" text={`Not performed: ${result.notPerformed}`} />
      ) : null}
      {previous && <Strip icon="trending-up" text={previousText(previous)} />}
      {hint ? <Badge tone="warning" icon="eye-outline" label={hint} /> : null}
      {result && result.rivals.length > 0 && (
        <Rivals param={param} result={result} sheet={sheet} isLocked={isLocked} />
      )}
      {isPanic && value !== null && (
        <>
          <TextField
            {...typing}
            ref={noteRef}
            label="Acknowledgment note"
            value={note}
            maxLength={MAX_NOTE}
            suffix={
              needsNote({ flag: 'panic', ackNote: note })
                ? `${[...note.trim()].length} of ${MIN_ACK_NOTE}`
                : undefined
            }
            onChangeText={(ackNote) => sheet.type(param.key, { ackNote })}
          />
          <PanicCall orderId={orderId} paramKey={param.key} value={value} />
        </>
      )}
    </Card>
  );
});

// Keeps a browser from laying out and painting the whole sheet at each keystroke.
const selfContained = Platform.select<object>({ web: { contain: 'content' } });

const styles = StyleSheet.create({
  lead: { flex: 1 },
  names: wrapsBelow(120),
  number: { width: 100 },
  digits: {
    fontFamily: fonts.bold,
    fontSize: 18,
    // On Android a drag that starts on centred text does not scroll the sheet.
    textAlign: Platform.OS === 'android' ? 'left' : 'center',
    paddingHorizontal: 6,
  },
});
