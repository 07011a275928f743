import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { CORNERS, SPACE } from '../../constants/theme';
import { themedStyles } from '../../hooks/usePalette';
import { useTranslation } from '../../i18n';
import { heightAt } from '../../utils/pictureStrips';
import { Press } from '../animations/Press';
import { Callout } from '../common/Callout';
import { Glyph } from '../common/Glyph';
import { Bone, Placeholder } from '../common/Placeholder';
import { PictureViewer } from './PictureViewer';
import { StripStack } from './StripStack';
import { usePicture, type StripSource } from '../../hooks/usePicture';

const LOADING_HEIGHT = 160;
/** On a smaller picture the hint would cover too much. */
const LEAST_SIDE_FOR_HINT = 240;

interface PictureProps {
  /** Top to bottom. */
  sources: readonly StripSource[];
  name: string;
  mostWidth: number;
}

/** Fits the page, and opens full screen. */
export function Picture({
  sources,
  name,
  mostWidth,
}: PictureProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { strips, hasFailed, retry } = usePicture(sources);
  const [isEnlarged, setEnlarged] = useState(false);

  if (hasFailed) {
    return (
      <Press onPress={() => retry()}>
        <Callout
          tone="neutral"
          icon="image-outline"
          title={name}
          message={t('body.pictureFailed')}
        />
      </Press>
    );
  }
  if (!strips?.[0]) {
    return (
      <Placeholder>
        <Bone height={LOADING_HEIGHT} />
      </Placeholder>
    );
  }
  const width = Math.min(mostWidth, strips[0].width);
  return (
    <>
      <Press
        aria-label={t('body.enlarge', { name })}
        onPress={() => setEnlarged(true)}
        style={styles.target}
      >
        <StripStack strips={strips} width={width} style={styles.picture} />
        {width < strips[0].width &&
          Math.min(width, heightAt(width, strips)) >= LEAST_SIDE_FOR_HINT && (
            <View style={styles.hint}>
              <Glyph name="expand" size={16} color="onBanner" />
            </View>
          )}
      </Press>
      {isEnlarged && (
        <PictureViewer
          strips={strips}
          name={name}
          onClose={() => setEnlarged(false)}
        />
      )}
    </>
  );
}

const useStyles = themedStyles(palette => ({
  target: {
    minHeight: SPACE.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
  picture: {
    borderRadius: CORNERS.small,
    overflow: 'hidden',
    boxShadow: `0 0 0 1px ${palette.fieldBorder}`,
  },
  hint: {
    position: 'absolute',
    top: 4,
    right: 4,
    padding: 5,
    borderRadius: CORNERS.round,
    backgroundColor: palette.scrim,
  },
}));
