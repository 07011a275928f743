import {
  boardKindSchema,
  unavailableReasonSchema,
  type Student,
} from '@notice-board/contract';
import { i18n } from '../i18n';

export function placeOf({ school, className }: Student): string {
  return className ? `${school.name} · ${className}` : school.name;
}

/** A newer server may name a kind that this app does not know. */
export function boardName(kind: string): string {
  const known = boardKindSchema.options.find(option => option === kind);
  return i18n.t(known ? `common.boardKind.${known}` : 'common.otherBoard');
}

export function reasonText(reason: string | null): string {
  const known = unavailableReasonSchema.options.find(
    option => option === reason,
  );
  return i18n.t(known ? `common.reason.${known}` : 'common.otherReason');
}
