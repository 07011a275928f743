import { noop } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { Linking, Platform } from 'react-native';
import { useLasting } from '../../hooks/useLasting';
import { nowAndOnResume } from '../../services/lifecycle';
import { notifier } from '../../services/push/notifier';
import { wakeUps } from '../../services/push/wakeUps';
import { useAppDispatch, useAppSelector } from '../../store';
import { selectLastRefresh, selectStudents } from '../../store/selectors';
import { settings } from '../../store/settings';
import type { State } from '../../store/state';
import { matchService, selectWantsService } from '../../sync/push/service';

const STEPS = {
  permission: () => Linking.openSettings(),
  refresh: () => Linking.openSettings(),
  start: matchService,
  battery: () => notifier.openBatterySettings(),
};

type Step = keyof typeof STEPS;
type Way = 'noStudents' | 'web' | 'onlyOpen' | 'ios' | 'service' | 'noService';

interface Delivery {
  way: Way;
  /** 0 for never. */
  heardAt: number;
  heardClosedAt: number;
  isServiceOn: boolean;
  switchService: (isOn: boolean) => void;
  /** The one that would help most. */
  step?: { name: Step; take: () => void };
}

function useSystemLimits(): { isOptimised: boolean; mayWake: boolean } {
  const [limits, setLimits] = useState({ isOptimised: false, mayWake: true });
  useEffect(
    () =>
      nowAndOnResume(async () =>
        setLimits({
          isOptimised: await notifier.isBatteryOptimised(),
          mayWake: await wakeUps.areAllowed(),
        }),
      ),
    [],
  );
  return limits;
}

function selectWay(state: State, mayWake: boolean): Way {
  if (selectStudents(state).length === 0) {
    return 'noStudents';
  }
  if (Platform.OS === 'web') {
    return 'web';
  }
  if (!state.settings.pushToken || !mayWake) {
    return 'onlyOpen';
  }
  if (Platform.OS === 'ios') {
    return 'ios';
  }
  return state.delivery.isServiceRunning ? 'service' : 'noService';
}

export function useDelivery(): Delivery {
  const dispatch = useAppDispatch();
  const { isOptimised, mayWake } = useSystemLimits();
  const way = useAppSelector(state => selectWay(state, mayWake));
  const chosen = useAppSelector(state => state.settings);
  const { heardAt = 0, heardClosedAt } = useAppSelector(
    state => state.delivery,
  );
  const lastRefresh = useAppSelector(selectLastRefresh) ?? 0;
  const wantsService = useAppSelector(selectWantsService);

  const wouldHelp: [Step, boolean][] = [
    ['permission', way === 'onlyOpen' && chosen.pushToken === null],
    ['refresh', way === 'onlyOpen' && !mayWake],
    ['start', useLasting(way === 'noService' && wantsService)],
    ['battery', way !== 'noStudents' && isOptimised],
  ];
  const [name] = wouldHelp.find(([, helps]) => helps) ?? [];

  return {
    way,
    heardAt: Math.max(heardAt, heardClosedAt, lastRefresh),
    heardClosedAt,
    isServiceOn: chosen.backgroundService,
    switchService: isOn => dispatch(settings.actions.serviceSwitched(isOn)),
    step: name && { name, take: () => STEPS[name]().catch(noop) },
  };
}
