import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { useVoiceRecorder } from '../../app/src/hooks/useVoiceRecorder';
import { storedFiles } from './support/fakeFileSystem';
import { nativeModules, nativeSound } from './support/nativeModules';

jest.mock('@react-navigation/native', () => ({
  useFocusEffect: effect => require('react').useEffect(effect, [effect]),
}));

jest.mock('../../app/src/hooks/useServices', () => {
  const { files } = require('../../app/src/device/files');
  const { recorder } = require('../../app/src/device/recorder');
  return { useServices: () => ({ device: { files, recorder } }) };
});

const onRecorded = jest.fn();

async function startRecording() {
  const hook = renderHook(() => useVoiceRecorder(onRecorded));
  await act(hook.result.current.startRecording);
  return hook;
}

function advanceTime(milliseconds: number) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

beforeEach(() => {
  jest.useFakeTimers();
  nativeSound.startRecorder.mockImplementation(async path => storedFiles.set(path, 'audio'));
});

test('passes the recording on once when stop is pressed twice', async () => {
  const { result } = await startRecording();
  await act(() => Promise.all([result.current.stopRecording(), result.current.stopRecording()]));
  expect(onRecorded.mock.calls).toMatchObject([[{ mimeType: 'audio/mp4' }]]);
});

test('starts one recording when start is pressed twice', async () => {
  const { result } = await startRecording();
  await act(result.current.startRecording);
  expect(nativeSound.startRecorder).toHaveBeenCalledTimes(1);
});

test('counts the seconds while recording', async () => {
  const { result } = await startRecording();
  await advanceTime(59_900);
  expect(result.current).toMatchObject({ status: 'recording', elapsedSeconds: 59 });
});

test('stops at 60 seconds', async () => {
  await startRecording();
  await advanceTime(60_000);
  expect(onRecorded).toHaveBeenCalledTimes(1);
});

test('stops and keeps the recording when the app moves to the background', async () => {
  await startRecording();
  await act(async () => AppState.addEventListener.mock.lastCall[1]('background'));
  expect(onRecorded).toHaveBeenCalledTimes(1);
});

test('reports a denied permission', async () => {
  nativeModules.RNPermissions.request.mockResolvedValueOnce('blocked');
  expect((await startRecording()).result.current.status).toBe('denied');
});

test('records again after the recorder failed to start', async () => {
  nativeSound.startRecorder.mockRejectedValueOnce(new Error('The microphone is in use'));
  const { result } = await startRecording();
  expect(result.current.status).toBe('failed');
  await act(result.current.startRecording);
  expect(result.current.status).toBe('recording');
});

test('discards a cancelled recording', async () => {
  const { result } = await startRecording();
  await act(result.current.cancelRecording);
  expect(onRecorded).not.toHaveBeenCalled();
  expect(storedFiles.size).toBe(0);
});

test('releases the microphone when unmounted while the recorder is starting', async () => {
  nativeSound.startRecorder.mockImplementation(
    () => new Promise(resolve => setTimeout(resolve, 300)),
  );
  const { result, unmount } = renderHook(() => useVoiceRecorder(onRecorded));
  await act(async () => void result.current.startRecording());
  unmount();
  await advanceTime(300);
  expect(nativeSound.stopRecorder).toHaveBeenCalledTimes(1);
});

test('keeps the file until it is unmounted', async () => {
  const { result, unmount } = await startRecording();
  await act(result.current.stopRecording);
  expect(storedFiles.size).toBe(1);
  unmount();
  await advanceTime(0);
  expect(storedFiles.size).toBe(0);
});
