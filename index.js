import { AppRegistry } from 'react-native';

import { App } from './App';
import { apiUrl as releaseApiUrl, name as appName } from './app.json';
import { resolveApiUrl } from './src/api/apiUrl';
import { createNativeServices } from './src/services/nativeServices';

const services = createNativeServices();
const apiUrl = resolveApiUrl({ releaseApiUrl, isDebugBuild: __DEV__ });

function NativeApp() {
  return <App services={services} apiUrl={apiUrl} />;
}

AppRegistry.registerComponent(appName, () => NativeApp);
