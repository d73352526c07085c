import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { colours, space } from '@/constants/theme';
import { useDevice } from '@/contexts/DeviceContext';
import { useIsOnline } from '@/hooks/useConnection';
import { useMediaLink } from '@/hooks/useMediaLink';
import { pathOf } from '@/utils/links';

interface Props {
  photoKey: string;
  label: string;
  /** The whole photo on a dark ground, rather than a cropped thumbnail. */
  whole?: boolean;
}

export function DisposalImage({ photoKey, label, whole }: Props): ReactNode {
  const link = useMediaLink(photoKey);
  const { apiUrl } = useDevice();
  const isOnline = useIsOnline();
  const [failedUrls, setFailedUrls] = useState<string[]>([]);
  const url = link.data && apiUrl + pathOf(link.data);

  if (url && !failedUrls.includes(url)) {
    return (
      <Image
        source={{ uri: url, cacheKey: photoKey }}
        cachePolicy="memory"
        accessibilityLabel={label}
        contentFit={whole ? 'contain' : 'cover'}
        onError={() => {
          setFailedUrls([...failedUrls, url]);
          // The likeliest cause is a link that expired while the screen was open.
          if (failedUrls.length === 0) void link.refetch();
        }}
        style={styles.fill}
      />
    );
  }

  const isWaiting = isOnline && !link.error && failedUrls.length < 2;
  return (
    <View style={[styles.fill, styles.centred]}>
      {isWaiting ? (
        <ActivityIndicator aria-label="Loading photo" color={colours.brandEdge} />
      ) : (
        <Icon name={isOnline ? 'image-outline' : 'cloud-offline-outline'} size={whole ? 48 : 24} />
      )}
      {whole && !isWaiting && (
        <>
          <Text colour="surface" align="center">
            {isOnline ? 'This photo could not be loaded.' : 'Photos need a connection.'}
          </Text>
          <Button compact label="Try again" onPress={link.refetch} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  centred: { alignItems: 'center', justifyContent: 'center', gap: space.md },
});
