import { launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';

import photoPicker from './photoPicker';

jest.mock('expo-image-picker', () => ({ launchCameraAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({}));
jest.mock('./fileStore', () => ({}));

const takePhoto = () => photoPicker.pickPhotos({ source: 'camera', limit: 1 });

function rejectCameraLaunch(code) {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  launchCameraAsync.mockRejectedValue(Object.assign(new Error(code), { code }));
}

test('reports a denial when the camera permission is refused', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await takePhoto()).toEqual({ status: 'denied', photos: [] });
});

test('reports a denial when the storage permission that the camera needs is refused', async () => {
  rejectCameraLaunch('ERR_USER_REJECTED_PERMISSIONS');

  expect(await takePhoto()).toEqual({ status: 'denied', photos: [] });
});

test('rejects when the camera fails for another reason', async () => {
  rejectCameraLaunch('ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT');

  await expect(takePhoto()).rejects.toThrow('ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT');
});
