import { act, screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import type { CameraPermissionStatus } from 'react-native-vision-camera';

// The native side of react-native-vision-camera, under its real JavaScript.

const BACK_CAMERA = {
  id: 'back',
  position: 'back',
  physicalDevices: ['wide-angle-camera'],
  formats: [],
};

const nativeView = () =>
  screen.UNSAFE_root.findAll(node => String(node.type) === 'CameraView')[0];

const initial = () => ({
  status: 'not-determined' as CameraPermissionStatus,
  /** What the user says when asked. An error stands for a failed request. */
  answer: 'granted' as 'granted' | 'denied' | Error,
  requests: 0,
});

export const camera = {
  ...initial(),
  /** The library keeps this very list, so change it in place. */
  devices: [BACK_CAMERA],

  /** What the native view was given, or undefined when there is none. */
  view: () => nativeView()?.props,

  /** Reports frames that show a code, under its platform's name for the type. */
  see(type: string, value: string | undefined, frames = 1) {
    const { onCodeScanned } = nativeView().props;
    const nativeEvent = { codes: [{ type, value }], frame: {} };
    return act(async () => {
      for (let frame = 0; frame < frames; frame += 1) {
        onCodeScanned({ nativeEvent });
        await new Promise(resolve => setImmediate(resolve));
      }
    });
  },

  fail: (code: string) =>
    act(async () =>
      nativeView().props.onError({ nativeEvent: { code, message: code } }),
    ),
};

NativeModules.CameraView = {
  getCameraPermissionStatus: () => camera.status,
  requestCameraPermission: async () => {
    camera.requests += 1;
    if (camera.answer instanceof Error) {
      throw camera.answer;
    }
    if (camera.status !== 'granted') {
      camera.status = camera.answer;
    }
    return camera.status;
  },
};

NativeModules.CameraDevices = {
  getConstants: () => ({ availableCameraDevices: camera.devices }),
  addListener: () => {},
  removeListeners: () => {},
};

beforeEach(() => {
  Object.assign(camera, initial());
  camera.devices.splice(0, Infinity, BACK_CAMERA);
});
