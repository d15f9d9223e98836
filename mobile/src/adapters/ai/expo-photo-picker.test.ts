import { ImageManipulator } from 'expo-image-manipulator';
import { createExpoPhotoPicker } from './expo-photo-picker';

const mockSaveImage = jest.fn();
const mockLaunchPicker = jest.fn();
const mockRequestPermission = jest.fn();
const mockGetPendingResult = jest.fn();

jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: jest.fn(() => ({ renderAsync: async () => ({ saveAsync: mockSaveImage }) })),
  },
}));
jest.mock('expo-image-picker', () => ({
  launchCameraAsync: () => mockLaunchPicker(),
  launchImageLibraryAsync: () => mockLaunchPicker(),
  requestCameraPermissionsAsync: () => mockRequestPermission(),
  getPendingResultAsync: () => mockGetPendingResult(),
}));

const PICKER_RESULT = { canceled: false, assets: [{ uri: 'file:///cache/original.heic' }] };
const deleteFile = jest.fn();
const photoPicker = createExpoPhotoPicker(deleteFile);

beforeEach(() => {
  jest.clearAllMocks();
  mockLaunchPicker.mockResolvedValue(PICKER_RESULT);
  mockRequestPermission.mockResolvedValue({ granted: true });
  mockSaveImage.mockResolvedValue({ uri: 'file:///cache/encoded.jpg', base64: '/9j/encoded' });
});

it('returns the photo re-encoded as a JPEG of at most 1024 px', async () => {
  const result = await photoPicker.pickPhoto('library');

  expect(ImageManipulator.manipulate).toHaveBeenCalledWith('file:///cache/original.heic', {
    maxWidth: 1024,
    maxHeight: 1024,
  });
  expect(mockSaveImage).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
  expect(result).toEqual({ status: 'picked', photoBase64: '/9j/encoded' });
});

it('deletes both cache files', async () => {
  await photoPicker.pickPhoto('camera');

  expect(deleteFile.mock.calls).toEqual([['file:///cache/original.heic'], ['file:///cache/encoded.jpg']]);
});

it('reports and deletes a file that cannot be encoded', async () => {
  mockSaveImage.mockRejectedValue(new Error('Corrupt image'));

  expect(await photoPicker.pickPhoto('library')).toEqual({ status: 'failed', reason: 'photoUnreadable' });
  expect(deleteFile).toHaveBeenCalledWith('file:///cache/original.heic');
});

it('reports a denied camera', async () => {
  mockRequestPermission.mockResolvedValue({ granted: false });

  expect(await photoPicker.pickPhoto('camera')).toEqual({ status: 'failed', reason: 'cameraDenied' });
});

it('reports a cancelled pick', async () => {
  mockLaunchPicker.mockResolvedValue({ canceled: true, assets: null });

  expect(await photoPicker.pickPhoto('library')).toEqual({ status: 'cancelled' });
});

it.each([
  [PICKER_RESULT, { status: 'picked', photoBase64: '/9j/encoded' }],
  [{ code: 'ERR_FAILED_TO_READ_FILE' }, { status: 'failed', reason: 'photoUnreadable' }],
  [null, { status: 'cancelled' }],
])('recovers the pending result %j', async (pendingResult, expectedResult) => {
  mockGetPendingResult.mockResolvedValue(pendingResult);

  expect(await photoPicker.recoverPhoto()).toEqual(expectedResult);
});
