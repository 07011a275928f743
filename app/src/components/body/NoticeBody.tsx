import { memo, type ReactElement } from 'react';
import { RenderHTMLSource } from 'react-native-render-html';
import { FrameWidth } from './availableWidth';

interface NoticeBodyProps {
  html: string;
  width: number;
}

export const NoticeBody = memo(function Body({
  html,
  width,
}: NoticeBodyProps): ReactElement {
  // A line break within a text costs nothing, while each `br` would be two more components.
  const source = { html: html.replace(/<br \/>/g, '\n') };
  return (
    <FrameWidth value={width}>
      {/* An edit must not reuse the sizes that were measured for the old body. */}
      <RenderHTMLSource key={html} source={source} contentWidth={width} />
    </FrameWidth>
  );
});
