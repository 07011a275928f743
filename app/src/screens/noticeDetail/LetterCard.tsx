import { useState, type ReactElement } from 'react';
import { AppText } from '../../components/common/AppText';
import { Callout } from '../../components/common/Callout';
import { LoadingRows } from '../../components/shared/LoadingRows';
import { useTranslation } from '../../i18n';
import { FileLink } from './FileLink';
import { FoldButton } from '../../components/body/FoldButton';
import { LetterContent } from './LetterContent';
import type { Letter } from './letters';
import { ReadingCard } from './ReadingCard';

interface LetterCardProps {
  letter: Letter;
  canFold: boolean;
  startsOpen: boolean;
}

export function LetterCard({
  letter,
  canFold,
  startsOpen,
}: LetterCardProps): ReactElement {
  const { t } = useTranslation();
  // Once open it stays so, even when a letter above it becomes readable.
  const [isOpen, setOpen] = useState<boolean>();
  if (startsOpen && isOpen === undefined) {
    setOpen(true);
  }
  const foldLabel = t(isOpen ? 'detail.letter.hide' : 'detail.letter.show');

  return (
    <ReadingCard>
      {letter.files.map(({ id, name, url }) => (
        <FileLink key={id} name={name} url={url} />
      ))}
      {letter.state === 'ready' && canFold && (
        <FoldButton
          isOpen={isOpen}
          label={foldLabel}
          aria-label={`${foldLabel}: ${letter.files[0].name}`}
          onPress={() => setOpen(!isOpen)}
        />
      )}
      {letter.state === 'ready' && (isOpen || !canFold) && (
        <LetterContent {...letter.content} />
      )}
      {letter.state === 'pending' && (
        <>
          <AppText color="secondary">{t('detail.letter.pending')}</AppText>
          {!canFold && <LoadingRows height={16} />}
        </>
      )}
      {letter.state === 'notLoaded' && (
        <Callout
          tone="neutral"
          icon="cloud-offline-outline"
          title={t('detail.letter.notLoaded')}
          message={t('detail.letter.notLoadedTip')}
        />
      )}
      {letter.state === 'unreadable' && (
        <Callout
          tone="warning"
          icon="alert-circle-outline"
          title={t('detail.letter.unreadable')}
          message={`${t([`detail.letter.reason.${letter.reason ?? 'unknown'}`, 'detail.letter.reason.unknown'])} ${t('detail.letter.unreadableTip')}`}
        />
      )}
    </ReadingCard>
  );
}
