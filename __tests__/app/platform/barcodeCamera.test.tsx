import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { barcodeOf } from '../../../src/domain/barcodes';
import { BarcodeCamera } from '../../../src/platform/BarcodeCamera';
import { setAppState } from '../support/appState';
import { camera } from '../support/camera';

async function openCamera() {
  const onCode = jest.fn();
  render(
    <BarcodeCamera
      onCode={onCode}
      style={null}
      unavailable={<Text>No camera</Text>}
    />,
  );
  await act(async () => {});
  return onCode;
}

function expectUnavailable() {
  expect(screen.getByText('No camera')).toBeOnTheScreen();
  expect(camera.view()).toBeUndefined();
}

it('asks even when Android says "denied" before the first request', async () => {
  camera.status = 'denied';
  await openCamera();
  expect(camera.requests).toBe(1);
  expect(camera.view()).toMatchObject({
    cameraId: 'back',
    isActive: true,
    codeScannerOptions: { codeTypes: ['ean-13', 'ean-8', 'upc-a', 'upc-e'] },
  });
});

it.each([
  ['Android', 'upc-a', '012345678905', '0012345678905'],
  ['iOS', 'ean-13', '0012345678905', '0012345678905'],
  ['Android', 'upc-e', '04252614', '0042100005264'],
  ['iOS', 'upce', '04252614', '0042100005264'],
  ['either phone', 'ean-8', '01234565', '01234565'],
  ['either phone', 'ean-13', undefined, null],
])('reads from %s the %s %s as %s', async (_, type, value, barcode) => {
  const onCode = await openCamera();
  await camera.see(type, value);
  expect(onCode.mock.calls.map(([code]) => barcodeOf(code))).toEqual([barcode]);
});

it('reads the permission again on return from Settings, without asking', async () => {
  camera.answer = 'denied';
  await openCamera();
  await setAppState('active');
  expectUnavailable();

  await setAppState('background');
  camera.status = 'granted';
  await setAppState('active');
  expect(camera.view()?.isActive).toBe(true);
  expect(camera.requests).toBe(1);
});

it('rests while the app is in the background', async () => {
  await openCamera();
  await setAppState('background');
  expect(camera.view()?.isActive).toBe(false);
});

it('treats no camera like a denied one', async () => {
  camera.devices.length = 0;
  await openCamera();
  expectUnavailable();
});

it('treats a request that fails like a denied one', async () => {
  camera.answer = new Error('No PermissionAwareActivity was found!');
  await openCamera();
  expectUnavailable();
});

it('gives way when the camera breaks, and tries again on resume', async () => {
  await openCamera();
  await camera.fail('device/camera-already-in-use');
  expectUnavailable();
  await setAppState('active');
  expect(camera.view()?.isActive).toBe(true);
});
