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
  return (
    <FrameWidth value={width}>
      {/* An edit must not reuse the sizes that were measured for the old body. */}
      <RenderHTMLSource key={html} source={{ html }} contentWidth={width} />
    </FrameWidth>
  );
});
