import { useState } from 'react';
import {
  ALL,
  type UnreadSegmentsProps,
} from '../../components/notices/UnreadSegments';
import { useNoticeFeed, type NoticeFeed } from '../../hooks/feed/useNoticeFeed';
import { useSearchText } from '../../hooks/feed/useSearchText';
import { useTranslation } from '../../i18n';
import { useAppSelector } from '../../store';
import { selectStudents } from '../../store/selectors';
import type { AppRoutes } from '../../types/navigation';

interface TimelineState {
  feed: NoticeFeed;
  segments: UnreadSegmentsProps;
  hasSiblings: boolean;
}

export function useTimeline(params: AppRoutes['Timeline']): TimelineState {
  const { t } = useTranslation();
  const students = useAppSelector(selectStudents);
  const [chosenId, setChosenId] = useState(ALL);
  const studentId = students.find(({ id }) => id === chosenId)?.id;
  const feed = useNoticeFeed(
    { studentId },
    useSearchText(params?.text),
    params?.start === 'unread' ? 'unread' : undefined,
  );
  const children = students.map(({ id, label, subscriptions }) => ({
    value: id,
    label,
    boards: subscriptions,
  }));
  const everyone = {
    value: ALL,
    label: t('notices.all'),
    boards: children.flatMap(({ boards }) => boards),
  };
  const hasSiblings = students.length > 1;

  return {
    feed,
    hasSiblings,
    segments: {
      options: hasSiblings ? [everyone, ...children] : [],
      selected: studentId ?? ALL,
      onSelect: setChosenId,
    },
  };
}
