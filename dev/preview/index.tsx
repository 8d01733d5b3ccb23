import { AppRegistry, type RootTag } from 'react-native';
import { App } from '../../App';
import { name as appName } from '../../app.json';
import { createBrowserServices } from '../stand-ins/browser/browserServices';

const services = createBrowserServices();

function PreviewApp() {
  return <App apiUrl={`${location.origin}/api`} services={services} />;
}

AppRegistry.registerComponent(appName, () => PreviewApp);
AppRegistry.runApplication(appName, {
  // react-native-web takes an element where React Native's types declare a tag.
  rootTag: document.getElementById('root') as unknown as RootTag,
});
