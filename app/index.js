// Must come first: Hermes has no `crypto.getRandomValues`, which UUIDs need.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import Config from 'react-native-config';
import { App } from './App';
import { name as appName } from './app.json';
import { createServices } from './src/config/createServices';
import { createPhoneDevice } from './src/device/phoneDevice';

if (!Config.API_URL) {
  throw new Error('API_URL is not set. Copy app/.env.example to app/.env and rebuild the app.');
}

const services = createServices(Config.API_URL, createPhoneDevice());

function PhoneApp() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);
