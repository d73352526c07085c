import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Order } from '@vialdesk/domain/contracts/orders';
import { entriesOf } from '@vialdesk/domain/results/merge';
import { resultGroups } from '@vialdesk/domain/results/rows';
import { valueText } from '@vialdesk/domain/results/values';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Inline } from '@/components/ui/Inline';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import { FlagBadge } from './FlagBadge';

const SHORT = 8;

/** A long list folds down to its first rows and every one that is out of the ordinary. */
export function ResultsSummary({ order }: { order: Order }): ReactNode {
  const [isUnfolded, setUnfolded] = useState(false);
  const all = resultGroups(order).flatMap(({ rows }) => rows);
  const entered = all.flatMap(({ param, result }) => (result ? [{ param, result }] : []));
  const shown = entered.filter(
    ({ result }, place) =>
      isUnfolded || place < SHORT || result.flag !== 'normal' || result.rivals.length > 0,
  );
  if (entered.length === 0) return null;

  return (
    <>
      <SectionHeading
        title="Results"
        note={
          entered.length < all.length ? `${entered.length} of ${all.length} entered` : undefined
        }
        link={
          shown.length < entered.length
            ? { label: `All ${entered.length}`, onPress: () => setUnfolded(true) }
            : undefined
        }
      />
      <Card label="Results">
        {shown.map(({ param, result }) => (
          <Inline key={param.key} spread wrap>
            <Text variant="detail">{param.name}</Text>
            <Inline wrap style={styles.value}>
              {result.rivals.length > 0 ? (
                <Badge tone="warning" icon="git-compare-outline" label="Values differ" />
              ) : (
                <FlagBadge flag={result.flag} />
              )}
              <Text variant="label">
                {entriesOf(result)
                  .map(({ value }) => valueText(param, value))
                  .join(' or ')}
              </Text>
            </Inline>
          </Inline>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ value: { maxWidth: '100%' } });
