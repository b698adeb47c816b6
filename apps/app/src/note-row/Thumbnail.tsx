import { useState, type ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useLive, useSession } from '../core/hooks';
import { log } from '../platform/log';
import { themedStyles } from '../theme/theme';
import { radius, size } from '../theme/tokens';
import { Icon } from '../ui/Icon';
import { smallPicture } from './small-picture';

/** A picture that is on this device, as a small square. It keeps its place while loading, so no row jumps. */
export function Thumbnail({ fileId }: { fileId: string }): ReactNode {
  const styles = useStyles();
  const session = useSession();
  const [failedId, setFailedId] = useState<string>();
  const uri = useLive({
    key: ['thumbnail', fileId],
    topics: [],
    read: async () =>
      (await smallPicture(session, fileId, size.thumbnail).catch(
        log.failed('making a thumbnail'),
      )) ?? null,
  });
  const isUnreadable = uri === null || failedId === fileId;
  return (
    <View aria-hidden testID="thumbnail" style={styles.frame}>
      {isUnreadable && <Icon name="photo" />}
      {uri && !isUnreadable && (
        <Image
          key={fileId}
          source={{ uri }}
          resizeMethod="resize"
          fadeDuration={0}
          onError={() => setFailedId(fileId)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    width: size.thumbnail,
    height: size.thumbnail,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.sm,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.line,
    backgroundColor: colors.inset,
  },
}));
