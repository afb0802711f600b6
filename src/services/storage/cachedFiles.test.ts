import { deleteCachedFiles } from './cachedFiles';

const mockEntries = ['Snapshots', 'ImagePicker', 'ExponentAsset-1a2b.ttf'].map((name) => ({
  name,
  delete: jest.fn(),
}));
const [protectedDirectory, pickedPhotos, bundledFont] = mockEntries;

jest.mock('expo-file-system', () => ({ Paths: { cache: { list: () => mockEntries } } }));

beforeEach(() => jest.clearAllMocks());

test('an entry that cannot be deleted does not stop the others', () => {
  protectedDirectory.delete.mockImplementationOnce(() => {
    throw new Error('Operation not permitted');
  });

  deleteCachedFiles();

  expect(pickedPhotos.delete).toHaveBeenCalled();
});

test('bundled assets stay', () => {
  deleteCachedFiles();

  expect(bundledFont.delete).not.toHaveBeenCalled();
});
