import { Platform } from 'react-native';
import { notifier } from '../../services/push/notifier';
import { wakeUps } from '../../services/push/wakeUps';
import { runService } from './service';
import { reportTap } from './taps';
import { runWakeUp } from './wakeUp';

/** Called as the bundle loads, since the system also starts it with no screen. */
export function registerBackgroundTasks(): void {
  notifier.watchTaps(reportTap);
  notifier.defineService(runService);
  wakeUps.define(runWakeUp);
  // iOS hands over the fetch that launched the app only after this.
  if (Platform.OS === 'ios') {
    wakeUps.startPeriodic();
  }
}
