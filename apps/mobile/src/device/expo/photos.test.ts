import { getPendingResultAsync } from 'expo-image-picker';
import { getInterruptedPhoto, photos } from './photos.ts';

const PICKER_DIRECTORY = 'cache/ImagePicker';
const mockDirectoryPaths = new Set();

jest.mock('expo-image-manipulator', () => ({}));
jest.mock('expo-image-picker', () => ({ getPendingResultAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'cache' },
  Directory: function Directory(...segments) {
    const path = segments.join('/');
    return { exists: mockDirectoryPaths.has(path), delete: () => mockDirectoryPaths.delete(path) };
  },
}));

beforeEach(() => {
  mockDirectoryPaths.add(PICKER_DIRECTORY);
});

it('deletes the picker’s directory after it reads an interrupted result', async () => {
  getPendingResultAsync.mockResolvedValue({ canceled: true, assets: null });

  await getInterruptedPhoto();

  expect(mockDirectoryPaths).not.toContain(PICKER_DIRECTORY);
});

it('deletes the picker’s directory on request', () => {
  photos.deleteCachedPhotos();

  expect(mockDirectoryPaths).not.toContain(PICKER_DIRECTORY);
});
