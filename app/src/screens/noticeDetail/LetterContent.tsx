import type { AttachmentContent } from '@notice-board/contract';
import { useContext, useMemo, useState, type ReactElement } from 'react';
import { FrameWidth } from '../../components/body/availableWidth';
import { NoticeBody } from '../../components/body/NoticeBody';
import { Picture } from '../../components/body/Picture';
import { AppText } from '../../components/common/AppText';
import { useTranslation } from '../../i18n';
import { FoldButton } from '../../components/body/FoldButton';
import { pagesComeFirst } from '../../utils/pictureUrls';
import { QrLinks } from './QrLinks';

/** Sixty pages at once would take more memory than a phone has. */
const PAGES_AT_ONCE = 6;

function Pages({ pages }: Pick<AttachmentContent, 'pages'>): ReactElement {
  const { t } = useTranslation();
  const width = useContext(FrameWidth);
  const [count, setCount] = useState(PAGES_AT_ONCE);
  const pictures = useMemo(() => pages.map(page => [page]), [pages]);
  return (
    <>
      {pictures.slice(0, count).map((sources, index) => (
        <Picture
          key={index}
          sources={sources}
          name={t('detail.letter.page', { number: index + 1 })}
          mostWidth={width}
        />
      ))}
      {count < pages.length && (
        <FoldButton
          label={t('detail.letter.morePages', { count: pages.length - count })}
          onPress={() => setCount(count + PAGES_AT_ONCE)}
        />
      )}
    </>
  );
}

/** A letter's text, QR links and pages. */
export function LetterContent(letter: AttachmentContent): ReactElement {
  const { html, pages, links } = letter;
  const { t } = useTranslation();
  const [showsPages, setShowsPages] = useState(false);
  if (pagesComeFirst(letter)) {
    return (
      <>
        <Pages pages={pages} />
        <QrLinks links={links} />
        {html !== '' && (
          <>
            <AppText variant="meta" color="secondary">
              {t('detail.letter.textOfPages')}
            </AppText>
            <NoticeBody html={html} startsOutOfSight />
          </>
        )}
      </>
    );
  }
  return (
    <>
      <NoticeBody html={html} />
      <QrLinks links={links} />
      {pages.length > 0 && (
        <FoldButton
          isOpen={showsPages}
          label={t(
            showsPages ? 'detail.letter.hidePages' : 'detail.letter.showPages',
            { count: pages.length },
          )}
          onPress={() => setShowsPages(!showsPages)}
        />
      )}
      {showsPages && <Pages pages={pages} />}
    </>
  );
}
