import { memoize } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  HTMLContentModel,
  HTMLElementModel,
  RenderHTMLConfigProvider,
  TRenderEngineProvider,
  type RenderHTMLConfig,
  type TRenderEngineConfig,
} from 'react-native-render-html';
import {
  PALETTES,
  TYPE,
  WHOLE_WORDS,
  type Scheme,
} from '../../constants/theme';
import { useScheme } from '../../hooks/usePalette';
import { openLink } from '../../services/links';
import { QUOTE_INDENT } from './availableWidth';
import { BodyBlocks, BodyParagraph } from './BodyBlocks';
import { BodyList } from './BodyList';
import { BodyIcon, BodyPicture } from './BodyPicture';
import { BodyTable } from './BodyTable';
import { legible, recolour } from './colours';

function engineConfig(scheme: Scheme): TRenderEngineConfig {
  const palette = PALETTES[scheme];
  const restyle = memoize((style: string) => recolour(style, scheme));
  const link = legible(palette.accent, scheme);
  return {
    // React 19 ignores the library's defaultProps, without which bold, headings and colour are lost.
    enableUserAgentStyles: true,
    enableCSSInlineProcessing: true,
    emSize: TYPE.reading.fontSize,
    baseStyle: { ...TYPE.reading, color: palette.text, whiteSpace: 'pre' },
    tagsStyles: {
      h3: { ...TYPE.card, marginVertical: 0 },
      a: { color: link, textDecorationColor: link },
      hr: { marginVertical: 0, backgroundColor: palette.rule },
      blockquote: {
        marginVertical: 0,
        marginHorizontal: 0,
        paddingLeft: QUOTE_INDENT - 3,
        borderLeftWidth: 3,
        borderLeftColor: palette.rule,
      },
      table: TYPE.body,
      th: {
        fontWeight: '700',
        textAlign: 'center',
        backgroundColor: palette.disc,
      },
    },
    classesStyles: { hanging: { flexDirection: 'row' }, words: { flex: 1 } },
    customHTMLElementModels: {
      icon: HTMLElementModel.fromCustomModel({
        tagName: 'icon',
        contentModel: HTMLContentModel.textual,
      }),
    },
    domVisitors: {
      onElement({ attribs }) {
        if (attribs.style) {
          attribs.style = restyle(attribs.style);
        }
      },
    },
  };
}

const ENGINE_CONFIGS = {
  light: engineConfig('light'),
  dark: engineConfig('dark'),
};

const styles = StyleSheet.create({ text: { ...WHOLE_WORDS } });

const RENDERING: RenderHTMLConfig = {
  renderers: {
    body: BodyBlocks,
    p: BodyParagraph,
    table: BodyTable,
    ol: BodyList,
    ul: BodyList,
    img: BodyPicture,
    figure: BodyPicture,
    icon: BodyIcon,
  },
  renderersProps: { a: { onPress: (_event, href) => openLink(href) } },
  defaultTextProps: {
    selectable: true,
    lineBreakStrategyIOS: 'hangul-word',
    style: styles.text,
  },
};

/** The renderer is slow to set up, so the whole app shares one. */
export function BodyEngine({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return (
    <TRenderEngineProvider {...ENGINE_CONFIGS[useScheme()]}>
      <RenderHTMLConfigProvider {...RENDERING}>
        {children}
      </RenderHTMLConfigProvider>
    </TRenderEngineProvider>
  );
}
