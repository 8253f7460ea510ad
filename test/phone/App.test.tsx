import { getLocalDate } from '@katori/core/days/localDate';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppRegistry, Image } from 'react-native';
import { App } from '../../app/App';
import { createServices } from '../../app/src/config/createServices';
import { createPhoneDevice } from '../../app/src/device/phoneDevice';
import { LocalApi } from '../../dev/LocalApi';
import { createOnboardingRows } from '../../dev/sample/rows';
import { createSampleDiary } from '../../dev/sample/sampleDiary';
import { storedFiles } from './support/fakeFileSystem';
import { nativeModules } from './support/nativeModules';

const EMAIL = 'user@example.com';
const NOW = new Date('2026-03-10T13:00');
const TODAY = getLocalDate(NOW, 0);
const services = createServices('https://katori.test', createPhoneDevice());

function advanceTime() {
  return act(() => jest.advanceTimersByTimeAsync(1000));
}

async function pressButton(label: string | RegExp) {
  fireEvent.press((await screen.findAllByLabelText(label)).at(-1));
  await advanceTime();
}

/** Renders the app with the real adapters and signs in to an account that holds `rows`. */
async function signIn(rows) {
  const api = new LocalApi();
  const { token } = await api.signIn({ email: EMAIL });
  api.setAuthorisation({ token, onUnauthorised() {} });
  await api.syncRows({ cursor: 0, rows });

  render(<App services={{ ...services, api }} />);
  await pressButton('Sign in');
  fireEvent.changeText(screen.getByLabelText('E-mail'), EMAIL);
  fireEvent.changeText(screen.getAllByLabelText('Password').at(-1), 'any password');
  await pressButton('Sign in');
  await screen.findByLabelText('Scan');
}

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  await services.storage.clear();
});

test('the entry point registers the component that the native projects start', () => {
  require('../../app/index');
  expect(AppRegistry.getAppKeys()).toContain('Katori');
});

test('a photo goes through the camera, the cropper and Review to Today', async () => {
  jest.spyOn(Image, 'getSize').mockResolvedValue({ width: 3000, height: 4000 });
  storedFiles.set('/tmp/crop.jpg', 'photo');
  nativeModules.RNCImageCropPicker.openCropper.mockResolvedValue({ path: '/tmp/crop.jpg' });
  await signIn(createOnboardingRows(TODAY));
  expect(screen.getByText('No meals yet today')).toBeOnTheScreen();

  await pressButton('Scan');
  await pressButton('Take photo');
  await pressButton(/^Save meal.*120/);

  expect(await screen.findByText('Your day so far')).toBeOnTheScreen();
  expect(screen.getByText(/Roti/)).toBeOnTheScreen();
});

test.each([
  [['History'], /^Yesterday/],
  [['Progress'], /^BMI/],
  [['Progress', 'Add weight'], 'Cancel'],
  [['Coach'], '30 left today'],
  [['Settings'], 'Sign out'],
  [['Type'], 'Quick add'],
  [['Voice'], /^0:0/],
])('pressing %j shows %s with native components', async (labels, expectedText) => {
  await signIn(createSampleDiary(NOW));
  for (const label of labels) {
    await pressButton(label);
  }
  expect(await screen.findAllByText(expectedText)).not.toHaveLength(0);
});
