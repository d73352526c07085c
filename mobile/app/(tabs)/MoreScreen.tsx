import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen } from '@/components/shell/Screen';
import type { IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { space } from '@/constants/theme';
import { useIsWide } from '@/hooks/useIsWide';
import { useNav } from '@/hooks/useNav';
import type { Destination } from '@/types/navigation';

type Entry = [title: string, hint: string, icon: IconName, to: Destination];

const sections: Record<string, Entry[]> = {
  Manage: [
    ['Settings', 'Profile, password and notifications', 'settings-outline', ['Settings']],
    ['Staff', 'Add people and change roles', 'people-outline', ['Staff']],
    ['Lab details', 'Letterhead and UPI ID', 'business-outline', ['LabDetails']],
  ],
  'In the lab': [
    ['Bench', 'Unfinished work, most urgent first', 'flask-outline', ['Bench']],
    ['Lab quality', 'Turnaround, rejections and panic calls', 'pulse-outline', ['LabQuality']],
    ['Disposals', 'Requests from the field', 'trash-outline', ['Disposals']],
  ],
  'At the desk': [
    ['Dues', 'What patients still owe', 'cash-outline', ['Dues']],
    ['Collections', 'What was taken, by day and method', 'receipt-outline', ['Collections']],
    ['Cheques', 'Uncleared, cleared and bounced', 'document-text-outline', ['Cheques']],
    ['Cash in hand', 'What you hold yourself', 'wallet-outline', ['Cash']],
    ['Handovers', 'Count and confirm what you are given', 'swap-horizontal', ['Handovers']],
    [
      'Money not applied',
      'Refund it, or apply it to an order',
      'help-circle-outline',
      ['Unapplied'],
    ],
  ],
  Accounts: [
    ['Ledger', 'Gross, commission and net per order', 'book-outline', ['Ledger']],
    ['GST', 'Tax on commission, by month', 'calculator-outline', ['Gst']],
    ['Settlements', 'Payouts from the network', 'card-outline', ['Settlements']],
  ],
};

export function MoreScreen(): ReactNode {
  const nav = useNav();
  const isWide = useIsWide();
  return (
    <Screen>
      {Object.entries(sections).map(([heading, entries]) => (
        <Fragment key={heading}>
          <SectionHeading title={heading} />
          <View style={[styles.entries, isWide && styles.grid]}>
            {entries.map(([title, hint, icon, to]) => (
              <View key={title} style={isWide && styles.cell}>
                <Row title={title} subtitle={hint} icon={icon} onPress={() => nav.open(...to)} />
              </View>
            ))}
          </View>
        </Fragment>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  entries: { rowGap: space.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  cell: { width: '49.4%' },
});
