import type { DisposalPhoto } from '@vialdesk/domain/contracts/disposals';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/IconButton';
import { Inline } from '@/components/ui/Inline';
import { Text } from '@/components/ui/Text';
import { colours, space } from '@/constants/theme';
import { DisposalImage } from './DisposalImage';

interface Props {
  photos: readonly DisposalPhoto[];
  place: number;
  onMove(place: number): void;
  onClose(): void;
}

export function sourceOf({ addedBy }: DisposalPhoto): string {
  return addedBy ? `Added by ${addedBy}` : 'From the field';
}

export function PhotoViewer({ photos, place, onMove, onClose }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const photo = photos[place];
  if (!photo) return null;
  const title = `Photo ${place + 1} of ${photos.length}`;
  const step = (by: number): void => onMove((place + by + photos.length) % photos.length);

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label="Photos"
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <Inline style={styles.bar}>
          <View style={styles.words}>
            <Text variant="title" colour="surface">
              {title}
            </Text>
            <Text variant="caption" colour="surface">
              {sourceOf(photo)}
            </Text>
          </View>
          <IconButton icon="close" label="Close" colour="surface" onPress={onClose} />
        </Inline>
        <DisposalImage key={photo.key} photoKey={photo.key} label={title} whole />
        {photos.length > 1 && (
          <Inline spread style={styles.bar}>
            <IconButton
              icon="chevron-back"
              label="Previous photo"
              colour="surface"
              onPress={() => step(-1)}
            />
            <IconButton
              icon="chevron-forward"
              label="Next photo"
              colour="surface"
              onPress={() => step(1)}
            />
          </Inline>
        )}
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colours.ink },
  bar: { padding: space.sm },
  words: { flex: 1, paddingLeft: space.sm },
});
