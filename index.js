import { AppRegistry } from 'react-native';

import { App } from '@/App';
import { createNativeServices } from '@/native/createNativeServices';
import { createStores } from '@/store/createStores';

import { name as appName } from './app.json';

// A background launch renders nothing, so these run at module scope: creating them registers the
// notification and background-fetch handlers.
const services = createNativeServices();
const stores = createStores(services);

function Root() {
  return <App services={services} stores={stores} />;
}

AppRegistry.registerComponent(appName, () => Root);
