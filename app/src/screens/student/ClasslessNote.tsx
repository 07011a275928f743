import type { ReactElement } from 'react';
import { Callout } from '../../components/common/Callout';
import { useTranslation } from '../../i18n';
import { reasonText } from '../../utils/describe';
import type { SchoolOffer } from './useSchoolOffer';

/** Says why no class of this year can be picked, if none can. */
export function ClasslessNote({
  offer: { classless, classes },
}: {
  offer: SchoolOffer;
}): ReactElement | null {
  const { t } = useTranslation();
  if (!classless) {
    return null;
  }
  // Finding no class pages on a site that answers is no sign of maintenance.
  const { reason = 'notUnderstood' } = classes.failure ?? {};
  return classless === 'lastYears' ? (
    <Callout
      tone="warning"
      title={t('student.lastYearsClasses')}
      message={t('student.lastYearsClassesTip')}
    />
  ) : (
    <Callout
      title={t('student.noClassPages')}
      message={reason === 'notUnderstood' ? undefined : reasonText(reason)}
    />
  );
}
