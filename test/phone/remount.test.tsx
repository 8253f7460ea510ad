import { render, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { App } from '../../app/App';
import { createServices } from '../../app/src/config/createServices';
import { createPhoneDevice } from '../../app/src/device/phoneDevice';
import { LocalApi } from '../../dev/LocalApi';

test('the app keeps its store when Android recreates the activity', async () => {
  const services = createServices('https://katori.test', createPhoneDevice());
  services.api = new LocalApi();
  async function mountApp() {
    render(<App services={services} />);
    await screen.findByText('Sign in');
    return screen.UNSAFE_getByType(Provider).props.store;
  }
  const firstStore = await mountApp();
  screen.unmount();

  const secondStore = await mountApp();

  expect(secondStore).toBe(firstStore);
});
