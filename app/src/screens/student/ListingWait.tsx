import type { ReactElement } from 'react';
import { Callout } from '../../components/common/Callout';
import type { Action } from '../../components/common/TextAction';
import { LoadingRows } from '../../components/shared/LoadingRows';
import { SPACE } from '../../constants/theme';
import { useTranslation } from '../../i18n';

export function InLineNote({ action }: { action?: Action }): ReactElement {
  const { t } = useTranslation();
  return (
    <Callout
      icon="hourglass-outline"
      title={t('student.inLine')}
      message={t('student.inLineTip')}
      action={action}
    />
  );
}

export function ListingWait({ isInLine }: { isInLine: boolean }): ReactElement {
  return (
    <>
      {isInLine && <InLineNote />}
      <LoadingRows height={SPACE.target} count={3} />
    </>
  );
}
