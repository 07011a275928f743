// First, since the device id must come from the system's random generator.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { App } from './src/App';
import { registerBackgroundTasks } from './src/sync/push/backgroundTasks';

registerBackgroundTasks();
AppRegistry.registerComponent(name, () => App);
