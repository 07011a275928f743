import type { Student } from '@notice-board/contract';
import { i18n } from '../i18n';
import { failureOf } from '../services/http';

export function placeOf({ school, className }: Student): string {
  return className ? `${school.name} · ${className}` : school.name;
}

/** Why a call failed, in words for the parent. */
export function explain(error: unknown): string | undefined {
  const failure = failureOf(error);
  return (
    failure &&
    (failure.reason
      ? i18n.t(`common.reason.${failure.reason}`)
      : (failure.message ?? i18n.t('common.checkConnection')))
  );
}
