import type { Notice } from '@notice-board/contract';
import { useEffect, useState, type ReactElement } from 'react';
import { Press, type PressProps } from '../../components/animations/Press';
import { AppText } from '../../components/common/AppText';
import { Glyph, type GlyphName } from '../../components/common/Glyph';
import { Inline } from '../../components/common/Inline';
import { ReminderSheet } from '../../components/modals/ReminderSheet';
import { CORNERS, SPACE } from '../../constants/theme';
import { themedStyles } from '../../hooks/usePalette';
import { useTranslation } from '../../i18n';
import { dismissToast, postToast } from '../../services/toasts';
import { postUndoToast } from '../../services/undoToast';
import { useAppDispatch, useAppSelector } from '../../store';
import { keptNotices, selectKept } from '../../store/keptNotices';
import { formatUpdatedAt } from '../../utils/formatDate';

const TOAST_KEY = 'kept';

interface ChipProps extends Omit<PressProps, 'children'> {
  icon: GlyphName;
  label: string;
  isOn: boolean;
}

function Chip({ icon, label, isOn, ...press }: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isOn ? 'banner' : 'onBanner';
  return (
    <Press aria-label={label} {...press} style={styles.target}>
      <Inline gap={6} style={[styles.chip, isOn && styles.on]}>
        <Glyph name={icon} size={16} color={color} />
        <AppText variant="label" color={color}>
          {label}
        </AppText>
      </Inline>
    </Press>
  );
}

/** Keeps the notice at the top of Home, and then offers a reminder. */
export function KeepChips({
  notice,
  studentId,
}: {
  notice: Notice;
  studentId: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const kept = useAppSelector(state => selectKept(state, notice.id));
  const [isPicking, setPicking] = useState(false);
  useEffect(() => () => dismissToast(TOAST_KEY), []);

  function toggle(): void {
    if (kept) {
      dispatch(keptNotices.actions.done(notice.id));
      dismissToast(TOAST_KEY);
      postUndoToast(t('detail.unkept'), () =>
        dispatch(keptNotices.actions.restored(kept)),
      );
    } else {
      dispatch(keptNotices.actions.kept({ notice, studentId }));
      postToast({ key: TOAST_KEY, title: t('detail.kept') });
    }
  }

  if (notice.withdrawn && !kept) {
    return null;
  }
  const now = Date.now();
  const time =
    kept?.remindAt && kept.remindAt > now
      ? formatUpdatedAt(kept.remindAt, now)
      : undefined;
  return (
    <Inline wrap>
      <Chip
        role="checkbox"
        aria-checked={Boolean(kept)}
        icon={kept ? 'bookmark' : 'bookmark-outline'}
        label={t('detail.keep')}
        isOn={Boolean(kept)}
        onPress={toggle}
      />
      {kept && (
        <>
          <Chip
            icon="alarm-outline"
            label={time ?? t('detail.reminder.title')}
            aria-label={[t('detail.reminder.title'), time]
              .filter(Boolean)
              .join(': ')}
            isOn={Boolean(time)}
            onPress={() => setPicking(true)}
          />
          <ReminderSheet
            noticeId={notice.id}
            visible={isPicking}
            onClose={() => setPicking(false)}
          />
        </>
      )}
    </Inline>
  );
}

const useStyles = themedStyles(palette => ({
  target: {
    minHeight: SPACE.target,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  chip: {
    paddingHorizontal: 12,
    paddingVertical: 7,
    borderRadius: CORNERS.round,
    borderWidth: 1,
    borderColor: palette.onBanner,
  },
  on: { backgroundColor: palette.onBanner },
}));
