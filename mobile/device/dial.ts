import { Linking } from 'react-native';

export function dial(number: string): Promise<boolean> {
  return Linking.openURL(`tel:${number.replace(/[^\d+]/g, '')}`).then(
    () => true,
    () => false,
  );
}
