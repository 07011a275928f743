import { useMemo, type ReactElement } from 'react';
import { Image, Text } from 'react-native';
import type { TNode } from 'react-native-render-html';
import { useTranslation } from '../../i18n';
import { useAvailableWidth } from './availableWidth';
import { Picture } from './Picture';
import { usePicture, type StripSource } from '../../hooks/usePicture';

/** A `figure` holds the strips of one tall picture. */
const imagesOf = (tnode: TNode): readonly TNode[] =>
  tnode.tagName === 'figure' ? tnode.children : [tnode];

function useSources(tnode: TNode): StripSource[] {
  return useMemo(
    () =>
      imagesOf(tnode).map(({ attributes: { src = '', width, height } }) => ({
        url: src,
        width: Number(width) || undefined,
        height: Number(height) || undefined,
      })),
    [tnode],
  );
}

export function BodyPicture({ tnode }: { tnode: TNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <Picture
      sources={useSources(tnode)}
      name={imagesOf(tnode)[0]?.attributes.alt || t('body.picture')}
      mostWidth={useAvailableWidth(tnode)}
    />
  );
}

/** A small picture within a sentence. */
export function BodyIcon({ tnode }: { tnode: TNode }): ReactElement {
  const { strips, hasFailed } = usePicture(useSources(tnode));
  const { uri, width, height } = strips?.[0] ?? {};
  const { alt } = tnode.attributes;
  return (
    <Text style={tnode.styles.nativeTextFlow}>
      {hasFailed ? (
        alt
      ) : (
        <Image aria-label={alt} source={{ uri }} style={{ width, height }} />
      )}
    </Text>
  );
}
