import { setWasmUrl } from '@lottiefiles/dotlottie-react';
import { AppRegistry } from 'react-native';
import { App } from '../../app/App';
import { createServices } from '../../app/src/config/createServices';
import lottieWasmUrl from '../../node_modules/@lottiefiles/dotlottie-web/dist/dotlottie-player.wasm?url';
import { LocalApi } from '../LocalApi';
import { browserDevice } from './device/browserDevice';
import { previewState } from './previewState';
import './preview.css';

// The default is a CDN URL.
setWasmUrl(lottieWasmUrl);

const services = createServices(`${window.location.origin}/api`, browserDevice);
if (previewState.usesLocalApi) {
  previewState.localApi = new LocalApi();
  services.api = previewState.localApi;
}

AppRegistry.registerComponent('Katori', () => App);
AppRegistry.runApplication('Katori', {
  rootTag: document.getElementById('root'),
  initialProps: { services },
});
