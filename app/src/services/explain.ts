import { i18n } from '../i18n';
import { reasonText } from '../utils/describe';
import { failureOf } from './http';

/** Why a call failed, in words for the parent. */
export function explain(error: unknown): string | undefined {
  const failure = failureOf(error);
  return (
    failure &&
    (failure.reason
      ? reasonText(failure.reason)
      : (failure.message ?? i18n.t('common.checkConnection')))
  );
}
