// First, since the device id must come from the system's random generator.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { App } from './src/App';
import { wakeUps } from './src/services/push/wakeUps';
import { registerBackgroundTasks } from './src/sync/push/backgroundTasks';

registerBackgroundTasks();
AppRegistry.registerComponent(name, () => {
  // Only with a screen: on Android this would end the job that launched the app without one.
  wakeUps.startPeriodic();
  return App;
});
