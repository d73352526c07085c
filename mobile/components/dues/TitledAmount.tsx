import { formatRupees, type Amount } from '@vialdesk/domain/money/amount';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Inline } from '@/components/ui/Inline';
import { Text } from '@/components/ui/Text';

interface Props {
  title: string;
  amount: Amount;
  /** Details, which run the full width under both. */
  children: string;
}

export function TitledAmount({ title, amount, children }: Props): ReactNode {
  return (
    <View>
      <Inline align="flex-start">
        <Text variant="title" grow>
          {title}
        </Text>
        <Text variant="title" tabular>
          {formatRupees(amount)}
        </Text>
      </Inline>
      {children ? <Text variant="caption">{children}</Text> : null}
    </View>
  );
}
