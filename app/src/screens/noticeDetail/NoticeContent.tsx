import type { Notice } from '@notice-board/contract';
import type { ReactElement } from 'react';
import { NoticeBody } from '../../components/body/NoticeBody';
import { PictureOwner } from '../../hooks/usePicture';
import { AppButton } from '../../components/common/AppButton';
import { AppText } from '../../components/common/AppText';
import { Callout } from '../../components/common/Callout';
import type { Action } from '../../components/common/TextAction';
import { useAfterFirstFrame } from '../../hooks/useAfterFirstFrame';
import { useTranslation } from '../../i18n';
import { openLink } from '../../services/links';
import { Correction } from './Correction';
import { LetterCard } from './LetterCard';
import { openAtFirst, type Letter } from './letters';
import { QrLinks } from './QrLinks';
import { ReadingCard } from './ReadingCard';

interface NoticeContentProps {
  notice: Notice;
  letters: Letter[];
  readKey: string | undefined;
}

function Shortfall({
  of,
  action,
}: {
  of: 'bodyPending' | 'bodyTooLarge' | 'unlistedFiles';
  action?: Action;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Callout
      tone="warning"
      icon="alert-circle-outline"
      title={t(`detail.${of}`)}
      message={t(`detail.${of}Tip`)}
      action={action}
    />
  );
}

function Body({ notice }: { notice: Notice }): ReactElement | null {
  const { t } = useTranslation();
  if (notice.bodyHtml) {
    return (
      <ReadingCard>
        <NoticeBody html={notice.bodyHtml} />
        <QrLinks links={notice.links} />
      </ReadingCard>
    );
  }
  const isElsewhere =
    notice.withdrawn ||
    notice.bodyPending ||
    notice.bodyTooLarge ||
    notice.hasUnlistedFiles ||
    notice.attachments.length > 0;
  return isElsewhere ? null : (
    <ReadingCard>
      <AppText color="secondary">{t('detail.noBody')}</AppText>
    </ReadingCard>
  );
}

export function NoticeContent({
  notice,
  letters,
  readKey,
}: NoticeContentProps): ReactElement {
  const { t } = useTranslation();
  const isPainted = useAfterFirstFrame();
  const open = openAtFirst(letters);
  const original = {
    label: t('detail.openOriginal'),
    onPress: () => openLink(notice.sourceUrl),
  };
  return (
    <PictureOwner value={notice.id}>
      {notice.withdrawn ? (
        <Callout
          tone="danger"
          icon="trash-outline"
          title={t('detail.withdrawn')}
          message={t('detail.withdrawnTip')}
        />
      ) : (
        notice.edited && <Correction notice={notice} readKey={readKey} />
      )}

      {notice.bodyPending && !notice.withdrawn && (
        <Shortfall of="bodyPending" />
      )}
      {notice.bodyTooLarge && <Shortfall of="bodyTooLarge" action={original} />}
      <Body notice={notice} />
      {(isPainted || !notice.bodyHtml) &&
        letters.map(letter => (
          <LetterCard
            key={letter.files[0].id}
            letter={letter}
            canFold={letters.length > 1}
            startsOpen={open.includes(letter)}
          />
        ))}
      {notice.hasUnlistedFiles && <Shortfall of="unlistedFiles" />}
      {isPainted && (
        <AppButton
          variant="outline"
          icon="open-outline"
          role="link"
          {...original}
        />
      )}
    </PictureOwner>
  );
}
