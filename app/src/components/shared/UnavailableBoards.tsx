import type { School } from '@notice-board/contract';
import { compact, groupBy, uniq } from 'es-toolkit';
import type { ReactElement } from 'react';
import { i18n, useTranslation } from '../../i18n';
import { openDialer, openLink } from '../../services/links';
import { boardName, reasonText } from '../../utils/describe';
import type { Follower } from '../../utils/followers';
import { Callout } from '../common/Callout';
import type { Action } from '../common/TextAction';

interface UnavailableBoardsProps {
  followers: Pick<Follower, 'student' | 'board'>[];
  namesChild?: boolean;
}

function waysToSchool({ homepageUrl, phone }: School): Action[] {
  return compact([
    homepageUrl !== '' && {
      icon: 'open-outline',
      label: i18n.t('common.schoolSite'),
      onPress: () => openLink(homepageUrl),
    },
    phone !== '' && {
      icon: 'call-outline',
      label: i18n.t('common.phoneSchool'),
      onPress: () => openDialer(phone),
    },
  ]);
}

/** Says which boards cannot be read and why, once for each school and cause, and offers other ways to the school. */
export function UnavailableBoards({
  followers,
  namesChild,
}: UnavailableBoardsProps): ReactElement[] {
  const { t } = useTranslation();
  const groups = groupBy(
    followers.filter(({ board }) => board.status === 'unavailable'),
    ({ student, board }) => `${student.schoolId} ${board.reason}`,
  );
  return Object.entries(groups).flatMap(([key, group]) => {
    const title = compact([
      namesChild && uniq(group.map(({ student }) => student.label)).join(', '),
      uniq(group.map(({ board }) => boardName(board.kind))).join(', '),
      t('common.unavailable'),
    ]).join(' · ');
    const [first] = group;
    return first ? (
      <Callout
        key={key}
        tone="warning"
        icon="alert-circle"
        title={title}
        message={`${reasonText(first.board.reason)} ${t('home.retriedLater')}`}
        action={waysToSchool(first.student.school)}
      />
    ) : (
      []
    );
  });
}
