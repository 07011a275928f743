import type { AttachmentContent } from '@notice-board/contract';
import { useContext, useMemo, useState, type ReactElement } from 'react';
import { FrameWidth } from '../../components/body/availableWidth';
import { NoticeBody } from '../../components/body/NoticeBody';
import { Picture } from '../../components/body/Picture';
import { AppText } from '../../components/common/AppText';
import { useTranslation } from '../../i18n';
import { FoldButton } from '../../components/body/FoldButton';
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

/** A letter's text, QR links and pages. The pages come first where the text alone could mislead. */
export function LetterContent({
  html,
  pages,
  pagesLead,
  links,
}: AttachmentContent): ReactElement {
  const { t } = useTranslation();
  const [showsPages, setShowsPages] = useState(false);
  if (pagesLead || !html) {
    return (
      <>
        <Pages pages={pages} />
        <QrLinks links={links} />
        {html !== '' && (
          <>
            <AppText variant="meta" color="secondary">
              {t('detail.letter.textOfPages')}
            </AppText>
            <NoticeBody html={html} />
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
