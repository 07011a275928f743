import type { PushPayload } from '@notice-board/contract';
import { noop } from 'es-toolkit';
import { useEffect } from 'react';
import {
  correctAlertBanners,
  openAlertedNotice,
  showAlertBanner,
  tidyAlertBanners,
} from '../services/alertBanners';
import { nowAndOnResume } from '../services/lifecycle';
import type { PushGateway } from '../services/push/gateway';
import { tidyTray } from '../services/push/tray';
import { store, useAppSelector } from '../store';
import { selectStudents } from '../store/selectors';
import { settings } from '../store/settings';
import { selectIsAlertWanted } from '../store/unread';
import { matchService, selectWantsService } from '../sync/push/service';

/** Takes away the alerts for notices that were read or withdrawn, and for students that were deleted. */
function tidyAlerts(): void {
  const state = store.getState();
  const isWanted = (target: PushPayload['data']): boolean =>
    selectIsAlertWanted(state, target);
  tidyAlertBanners(isWanted);
  correctAlertBanners(state.cache.notices);
  tidyTray(isWanted).catch(noop);
}

/** The system asks the parent once. After that this only checks. */
async function checkPermission(gateway: PushGateway): Promise<void> {
  const before = store.getState().settings.pushToken;
  const pushToken = await gateway.register({ prompt: before === undefined });
  if (pushToken !== before) {
    store.dispatch(settings.actions.permissionAnswered(pushToken));
  }
}

/** Call it once navigation is ready. */
export function usePushAlerts(gateway: PushGateway): void {
  const studentCount = useAppSelector(state => selectStudents(state).length);
  const readMarks = useAppSelector(state => state.readMarks);
  const notices = useAppSelector(state => state.cache.notices);
  const wantsService = useAppSelector(selectWantsService);
  const hasStudents = studentCount > 0;

  useEffect(() => gateway.onOpen(openAlertedNotice), [gateway]);
  useEffect(
    () => (hasStudents ? gateway.onMessage(showAlertBanner) : undefined),
    [gateway, hasStudents],
  );
  useEffect(
    () =>
      hasStudents ? nowAndOnResume(() => checkPermission(gateway)) : undefined,
    [gateway, hasStudents],
  );
  useEffect(() => nowAndOnResume(matchService), [wantsService]);
  useEffect(tidyAlerts, [notices, readMarks, studentCount]);
}
