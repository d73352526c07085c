import type { DisposalPhoto } from '@vialdesk/domain/contracts/disposals';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Inline } from '@/components/ui/Inline';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colours, radius, space } from '@/constants/theme';
import { DisposalImage } from './DisposalImage';
import { PhotoViewer, sourceOf } from './PhotoViewer';

interface Props {
  photos: readonly DisposalPhoto[];
  /** The first few, small and without captions, for a list. */
  compact?: boolean;
}

const IN_A_LIST = 3;

/** Each opens full screen. */
export function Thumbnails({ photos, compact }: Props): ReactNode {
  const [open, setOpen] = useState<number | null>(null);
  const shown = compact ? photos.slice(0, IN_A_LIST) : photos;
  return (
    <Inline wrap align={compact ? 'center' : 'flex-start'}>
      {shown.map((photo, place) => (
        <Touchable
          key={photo.key}
          aria-label={`Open photo ${place + 1}. ${sourceOf(photo)}`}
          onPress={() => setOpen(place)}
          style={compact ? styles.small : styles.large}
        >
          <View style={styles.frame}>
            <DisposalImage photoKey={photo.key} label={`Photo ${place + 1}`} />
          </View>
          {!compact && <Text variant="caption">{sourceOf(photo)}</Text>}
        </Touchable>
      ))}
      {shown.length < photos.length && (
        <Text variant="caption">+{photos.length - shown.length} more</Text>
      )}
      {open !== null && (
        <PhotoViewer photos={photos} place={open} onMove={setOpen} onClose={() => setOpen(null)} />
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  small: { width: 60 },
  large: { width: '48.5%', maxWidth: 200, gap: space.xs },
  frame: {
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colours.hairline,
  },
});
