import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { createVideoPlayer } from 'expo-video';

import { createDeviceMediaServices } from '@/services/media/device/device-media-services';

import { FakeVideoPlayer } from '../support/fake-expo-video';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const VIDEO_URI = 'file:///cache/video.MOV';
const media = createDeviceMediaServices();

beforeEach(() => jest.clearAllMocks());

describe('picker', () => {
  test('it offers only videos, unconverted, also from iCloud', async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await media.picker.pickVideo()).toEqual({ status: 'cancelled' });
    expect(launchImageLibraryAsync).toHaveBeenCalledWith({
      mediaTypes: ['videos'],
      shouldDownloadFromNetwork: true,
      preferredAssetRepresentationMode: 'current',
    });
  });

  test('it converts milliseconds and keeps the upright size', async () => {
    launchImageLibraryAsync.mockResolvedValue({
      assets: [{ uri: VIDEO_URI, width: 1080, height: 1920, duration: 16_500 }],
    });
    expect((await media.picker.pickVideo()).video).toEqual({
      uri: VIDEO_URI,
      fileExtension: '.MOV',
      width: 1080,
      height: 1920,
      durationSeconds: 16.5,
    });
  });

  test('a permission error means denied', async () => {
    launchImageLibraryAsync.mockRejectedValue(
      Object.assign(new Error(), { code: 'ERR_USER_REJECTED_PERMISSIONS' }),
    );
    expect(await media.picker.pickVideo()).toEqual({ status: 'denied' });
  });
});

describe('photo library', () => {
  test('saving asks for add-only permission', async () => {
    requestPermissionsAsync.mockResolvedValue({ granted: true });
    await media.photoLibrary.saveVideo(VIDEO_URI);
    expect(requestPermissionsAsync).toHaveBeenCalledWith(true, []);
    expect(Asset.create).toHaveBeenCalledWith(VIDEO_URI);
  });

  test('nothing is saved without permission', async () => {
    requestPermissionsAsync.mockResolvedValue({ granted: false });
    expect(await media.photoLibrary.saveVideo(VIDEO_URI)).toBe('denied');
    expect(Asset.create).not.toHaveBeenCalled();
  });
});

test('sharing passes the file as an MP4', async () => {
  await media.shareVideo(VIDEO_URI);
  expect(shareAsync).toHaveBeenCalledWith(
    VIDEO_URI,
    expect.objectContaining({ mimeType: 'video/mp4' }),
  );
});

describe('frames', () => {
  function mockPlayer(status: string) {
    const player = Object.assign(new FakeVideoPlayer(VIDEO_URI), { status });
    createVideoPlayer.mockReturnValueOnce(player);
    return player;
  }

  test('thumbnails wait until the player has loaded', async () => {
    const player = mockPlayer('loading');
    player.generateThumbnailsAsync.mockImplementation(async () =>
      player.status === 'loading' ? [] : ['image'],
    );
    const thumbnails = media.frames.extractThumbnails(VIDEO_URI, [1]);
    await Promise.resolve();
    player.emit('statusChange', { status: 'readyToPlay' });
    expect(await thumbnails).toEqual(['image']);
  });

  test('a player that fails is released', async () => {
    const player = mockPlayer('error');
    await expect(media.frames.extractThumbnails(VIDEO_URI, [1])).rejects.toThrow();
    expect(player.release).toHaveBeenCalledTimes(1);
  });

  test('an exported frame is the JPEG of the requested time', async () => {
    const release = jest.fn();
    const image = {
      release,
      saveAsync: async ({ format }) => ({ uri: `file:///frame.${format}` }),
    };
    const player = mockPlayer('readyToPlay');
    player.generateThumbnailsAsync.mockResolvedValue([{ release }]);
    ImageManipulator.manipulate.mockReturnValue({ release, renderAsync: async () => image });
    expect(await media.frames.exportFrame(VIDEO_URI, 3.401)).toBe('file:///frame.jpeg');
    expect(player.generateThumbnailsAsync).toHaveBeenCalledWith([3.401], expect.anything());
  });
});
