import { SECOND, type PushPayload } from '@notice-board/contract';
import { StackActions } from '@react-navigation/native';
import { noop } from 'es-toolkit';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { postToast } from '../services/toasts';
import { navigationRef } from '../services/navigationRef';
import { nowAndOnResume } from '../services/lifecycle';
import {
  matchService,
  selectWantsService,
} from '../services/push/backgroundRunners';
import type { PushGateway } from '../services/push/gateway';
import { tidyTray } from '../services/push/tray';
import { store, useAppSelector } from '../store';
import { selectStudent, selectStudents } from '../store/selectors';
import { settings } from '../store/settings';

const MOST_BANNERS = 3;
// In a browser the banner is the only alert, so it stays.
const BANNER_DURATION = Platform.OS === 'web' ? Infinity : 8 * SECOND;

const banners: { target: PushPayload['data']; dismiss: () => void }[] = [];

function openNotice({ data }: PushPayload): void {
  navigationRef.dispatch(StackActions.push('NoticeDetail', data));
}

function showBanner(push: PushPayload): void {
  const dismiss = postToast({
    title: push.title,
    message: push.body,
    tone: 'accent',
    icon: 'notifications',
    durationMs: BANNER_DURATION,
    onPress: () => openNotice(push),
  });
  banners.push({ target: push.data, dismiss });
  banners
    .splice(0, banners.length - MOST_BANNERS)
    .forEach(banner => banner.dismiss());
}

/** Takes away the alerts for notices that were read and students that were deleted. */
function tidyAlerts(): void {
  const state = store.getState();
  const isWanted = ({ noticeId, studentId }: PushPayload['data']): boolean =>
    !state.readMarks[noticeId] && Boolean(selectStudent(state, studentId));
  banners
    .filter(banner => !isWanted(banner.target))
    .forEach(banner => banner.dismiss());
  tidyTray(isWanted).catch(noop);
}

/** The system asks the parent once. After that this only checks. */
async function checkPermission(gateway: PushGateway): Promise<void> {
  const before = store.getState().settings.pushToken;
  const pushToken = await gateway.register({ prompt: before === undefined });
  if (pushToken !== before) {
    store.dispatch(settings.actions.changed({ pushToken }));
  }
}

/** Call it once navigation is ready. */
export function usePushAlerts(gateway: PushGateway): void {
  const studentCount = useAppSelector(state => selectStudents(state).length);
  const readMarks = useAppSelector(state => state.readMarks);
  const wantsService = useAppSelector(selectWantsService);
  const hasStudents = studentCount > 0;

  useEffect(() => gateway.onOpen(openNotice), [gateway]);
  useEffect(
    () => (hasStudents ? gateway.onMessage(showBanner) : undefined),
    [gateway, hasStudents],
  );
  useEffect(
    () =>
      hasStudents ? nowAndOnResume(() => checkPermission(gateway)) : undefined,
    [gateway, hasStudents],
  );
  useEffect(() => nowAndOnResume(matchService), [wantsService]);
  useEffect(tidyAlerts, [readMarks, studentCount]);
}
