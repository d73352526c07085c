import { formatRupees, ZERO, type Amount } from '@vialdesk/domain/money/amount';
import { upiPayLink } from '@vialdesk/domain/payments/upi';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Dialog } from '@/components/ui/Dialog';
import { QrCode } from '@/components/ui/QrCode';
import { Strip } from '@/components/ui/Strip';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colours, radius, space } from '@/constants/theme';
import { useMe } from '@/contexts/SessionContext';
import { useClock } from '@/hooks/useClock';

const SIZE = 140;
const ENLARGED = 240;

/** Drawn on the device from the lab's UPI ID, so it needs no connection. */
export function UpiCode({ amount, orderIds }: { amount: Amount; orderIds: string[] }): ReactNode {
  const { upiId, name } = useMe().lab;
  const clock = useClock();
  const [attempt] = useState(() => clock.now().getTime().toString(36).toUpperCase());
  const [isEnlarged, setIsEnlarged] = useState(false);

  if (!upiId) {
    return (
      <View style={styles.whole}>
        <Strip
          icon="qr-code-outline"
          text="A QR code appears here once the owner adds the lab’s UPI ID in Lab details."
        />
      </View>
    );
  }
  if (amount === ZERO) {
    return (
      <View style={styles.waiting}>
        <Text variant="caption" align="center">
          Enter an amount for its QR code
        </Text>
      </View>
    );
  }

  const link = upiPayLink({ upiId, payeeName: name, amount, orderIds, attempt });
  const invitation = `Scan to pay ${formatRupees(amount)}`;
  return (
    <>
      <Touchable
        aria-label={`${invitation}. Enlarge the code`}
        onPress={() => setIsEnlarged(true)}
        style={styles.code}
      >
        <QrCode value={link} label="UPI QR code" size={SIZE} />
        <Text variant="caption" align="center">
          {invitation}
        </Text>
      </Touchable>
      {isEnlarged && (
        <Dialog
          title={invitation}
          message={`${name} · ${upiId}`}
          onClose={() => setIsEnlarged(false)}
        >
          <View style={styles.centred}>
            <QrCode value={link} label="Enlarged code" size={ENLARGED} />
          </View>
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  whole: { flexBasis: '100%' },
  code: { width: SIZE },
  centred: { alignItems: 'center' },
  waiting: {
    width: SIZE,
    minHeight: SIZE,
    justifyContent: 'center',
    padding: space.md,
    borderRadius: radius.control,
    backgroundColor: colours.strip,
  },
});
