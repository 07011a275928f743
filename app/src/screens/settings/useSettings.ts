import { SECOND, type BoardKind, type Student } from '@notice-board/contract';
import { useNavigation } from '@react-navigation/native';
import { noop, withTimeout } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from '../../i18n';
import { postToast } from '../../services/toasts';
import { store, useAppDispatch, useAppSelector } from '../../store';
import { cache } from '../../store/cache';
import { family } from '../../store/family';
import { clearOtherCaches } from '../../store/otherCaches';
import { selectQuietTimes, selectStudents } from '../../store/selectors';
import { settings, type QuietTimes } from '../../store/settings';
import { eraseEverything } from '../../sync/eraseEverything';
import { syncFamily } from '../../sync/syncFamily';

// After this the parent is let go, and Home says that the server's part is still to come.
const WAIT_FOR_SERVER = 3 * SECOND;

export interface SettingsState {
  students: Student[];
  switchPush: (
    studentId: string,
    kind: BoardKind,
    pushEnabled: boolean,
  ) => void;
  quiet: QuietTimes;
  changeQuiet: (changes: Partial<QuietTimes>) => void;
  clearCache: () => void;
  erasure: {
    step: 'idle' | 'asking' | 'busy' | 'failed';
    ask: () => void;
    confirm: () => void;
    cancel: () => void;
  };
}

export function useSettings(): SettingsState {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const quiet = useAppSelector(selectQuietTimes);
  const [step, setStep] = useState<SettingsState['erasure']['step']>('idle');

  function clearCache(): void {
    dispatch(cache.actions.cleared());
    clearOtherCaches().then(
      () => postToast({ title: t('settings.cacheCleared') }),
      () => postToast({ tone: 'danger', title: t('settings.notAllErased') }),
    );
  }

  async function erase(): Promise<void> {
    setStep('busy');
    await eraseEverything();
    await withTimeout(syncFamily, WAIT_FOR_SERVER).catch(noop);
    setStep('idle');
    if (store.getState().device.erasedIds.length === 0) {
      postToast({ title: t('settings.erased') });
    }
    navigation.goBack();
  }

  return {
    students: useAppSelector(selectStudents),
    switchPush: (studentId, kind, pushEnabled) =>
      dispatch(family.actions.alertsChanged({ studentId, kind, pushEnabled })),
    quiet,
    changeQuiet: changes =>
      dispatch(settings.actions.quietTimesChosen({ ...quiet, ...changes })),
    clearCache,
    erasure: {
      step,
      ask: () => setStep('asking'),
      confirm: () => erase().catch(() => setStep('failed')),
      cancel: () => setStep('idle'),
    },
  };
}
