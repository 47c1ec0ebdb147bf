import {
  hang,
  ios,
  loadOver,
  nativeError,
  outcomeOf,
  permission,
} from './standIns';

describe('location', () => {
  const ExpoLocation = {
    getForegroundPermissionsAsync: jest.fn(),
    requestForegroundPermissionsAsync: jest.fn(),
    getCurrentPositionAsync: jest.fn(),
    addListener() {},
    removeListeners() {},
  };
  const {
    getForegroundPermissionsAsync: look,
    requestForegroundPermissionsAsync: ask,
    getCurrentPositionAsync: search,
  } = ExpoLocation;
  const { deviceLocator } = loadOver({ ExpoLocation }, '@/services/locator');
  const locate = () => outcomeOf(deviceLocator.locate());
  const fix = (accuracy) => ({
    coords: { latitude: 14.5, longitude: 121, accuracy },
  });
  const allowed = (precise) =>
    permission(
      'granted',
      ios
        ? { ios: { accuracy: precise ? 'full' : 'reduced' } }
        : { android: { accuracy: precise ? 'fine' : 'coarse' } },
    );

  beforeEach(() => {
    ask.mockResolvedValue(allowed(true));
    search.mockResolvedValue(fix(65));
  });

  test('a position is read only once it is allowed, and looking never prompts', async () => {
    look.mockResolvedValue(permission('undetermined'));
    expect(await deviceLocator.isDenied()).toBe(false);
    expect(ask).not.toHaveBeenCalled();
    ask.mockResolvedValueOnce(permission('denied'));
    expect(await locate()).toBeNull();
    expect(search).not.toHaveBeenCalled();
    expect(await locate()).toEqual({ lat: 14.5, lng: 121 });
  });

  test('on Android, an "Only this time" that has run out is not a no', async () => {
    await locate();
    look.mockResolvedValue(permission('denied'));
    expect(await deviceLocator.isDenied()).toBe(true);
    look.mockResolvedValue(permission('denied', { canAskAgain: true }));
    expect(await deviceLocator.isDenied()).toBe(ios);

    ask.mockResolvedValue(permission('denied', { canAskAgain: true }));
    await locate();
    expect(await deviceLocator.isDenied()).toBe(true);
  });

  test('an approximate location is named as the cause, and is not sent', async () => {
    ask.mockResolvedValueOnce(allowed(false));
    expect(await locate()).toMatch(/Turn on precise location/);
    search.mockResolvedValueOnce(fix(2000));
    expect(await locate()).toMatch(/Turn on precise location/);
  });

  test('location that is off, or never answers, ends in a sentence', async () => {
    search.mockRejectedValueOnce(
      nativeError('ERR_LOCATION_SETTINGS_UNSATISFIED'),
    );
    expect(await locate()).toMatch(/Turn location on/);
    for (const step of [ask, search]) {
      step.mockImplementationOnce(hang);
      expect(await locate()).toMatch(/could not find where you are/);
    }
  });
});

describe('the camera and the library', () => {
  const ExponentImagePicker = {
    requestCameraPermissionsAsync: jest.fn(),
    launchCameraAsync: jest.fn(),
    launchImageLibraryAsync: jest.fn(),
    ...(!ios && { getPendingResultAsync: async () => taken(1) }),
  };
  const { launchCameraAsync: camera, launchImageLibraryAsync: library } =
    ExponentImagePicker;
  const { mayUseCamera, pickPhotos, recoverPhotos } = loadOver(
    { ExponentImagePicker },
    '@/services/photoPicker',
  );
  const PHOTO = { uri: 'file:///cache/a.jpg', width: 3024, height: 4032 };
  const taken = (count) => ({
    canceled: false,
    assets: Array(count).fill(PHOTO),
  });

  test('a refusal, and backing out, are no errors', async () => {
    ExponentImagePicker.requestCameraPermissionsAsync.mockResolvedValue(
      permission('denied'),
    );
    expect(await mayUseCamera()).toBe(false);
    camera.mockResolvedValue({ canceled: true, assets: null });
    expect(await outcomeOf(pickPhotos('camera'))).toEqual([]);
  });

  test('a picker that ignores the limit is held to it', async () => {
    library.mockResolvedValue(taken(9));
    expect(await outcomeOf(pickPhotos('library', 6))).toHaveLength(6);
  });

  test('each failure points to the way round it', async () => {
    camera.mockRejectedValue(
      nativeError('ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT'),
    );
    expect(await outcomeOf(pickPhotos('camera'))).toMatch(/from your library/);
    library.mockRejectedValue(nativeError('ERR_FAILED_TO_READ_IMAGE'));
    expect(await outcomeOf(pickPhotos('library'))).toMatch(/choose another/);
  });

  test('a camera that never returns blocks no later try, and Android keeps its photo for the same screen', async () => {
    camera.mockImplementationOnce(hang).mockResolvedValueOnce(taken(1));
    await outcomeOf(pickPhotos('camera', 1, 'bill'));
    expect(await recoverPhotos('review')).toEqual([]);
    expect(await recoverPhotos('bill')).toEqual(ios ? [] : [PHOTO]);
    expect(await outcomeOf(pickPhotos('camera'))).toEqual([PHOTO]);
  });
});
