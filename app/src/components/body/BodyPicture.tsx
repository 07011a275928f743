import { useEffect, useState, type ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import type { TNode } from 'react-native-render-html';
import { CORNERS, INKS, SPACE } from '../../constants/theme';
import { useTranslation } from '../../i18n';
import { BACKEND_URL } from '../../services/backendUrl';
import { Press } from '../animations/Press';
import { Callout } from '../common/Callout';
import { Bone, Placeholder } from '../common/Placeholder';
import { useAvailableWidth } from './availableWidth';
import { PictureViewer } from './PictureViewer';

const LOADING_HEIGHT = 160;

export function BodyPicture({ tnode }: { tnode: TNode }): ReactElement {
  const { t } = useTranslation();
  const { src, alt, width: statedWidth } = tnode.attributes;
  const uri = BACKEND_URL + src;
  const name = alt || t('body.picture');
  const available = useAvailableWidth(tnode);
  const [size, setSize] = useState<
    { width: number; height: number } | 'failed'
  >();
  const [isEnlarged, setEnlarged] = useState(false);

  useEffect(() => {
    if (!size) {
      Image.getSize(
        uri,
        (width, height) => setSize({ width, height }),
        () => setSize('failed'),
      );
    }
  }, [size, uri]);

  if (!size) {
    return (
      <Placeholder>
        <Bone height={LOADING_HEIGHT} />
      </Placeholder>
    );
  }
  if (size === 'failed') {
    return (
      <Press onPress={() => setSize(undefined)}>
        <Callout
          tone="neutral"
          icon="image-outline"
          title={name}
          message={t('body.pictureFailed')}
        />
      </Press>
    );
  }
  const aspectRatio = size.width / size.height;
  const width = Math.min(available, Number(statedWidth) || size.width);
  return (
    <>
      <Press
        aria-label={t('body.enlarge', { name })}
        onPress={() => setEnlarged(true)}
        style={styles.target}
      >
        <Image
          source={{ uri }}
          style={[styles.picture, { width, height: width / aspectRatio }]}
        />
      </Press>
      {isEnlarged && (
        <PictureViewer
          uri={uri}
          name={name}
          aspectRatio={aspectRatio}
          onClose={() => setEnlarged(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: SPACE.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // A transparent picture was drawn for a white page.
  picture: { borderRadius: CORNERS.small, backgroundColor: INKS.paper },
});
