import { AppRegistry } from 'react-native';
import App from './App';
import appConfig from './app.json';
import { createServices } from './src/services/createServices';
import { createAppRuntime } from './src/store/createAppRuntime';
import { registerNotificationActions } from './src/store/registerNotificationActions';

const runtime = createAppRuntime(createServices());

// Registered outside React: Android delivers actions without starting a screen.
registerNotificationActions(runtime);

const Root = () => <App runtime={runtime} />;

AppRegistry.registerComponent(appConfig.name, () => Root);
