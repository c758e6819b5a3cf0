import {
  buildPermissionResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
} from '../../../test/phone/mockMediaLibrary';
import {
  grantedPermissions,
  PermissionsAndroid,
  setAndroid,
} from '../../../test/phone/mockReactNative';
import {
  getReadPermission,
  hasLocationAccess,
  requestLocationAccess,
  requestReadPermission,
  requestSavePermission,
} from './permissions';

jest.mock('react-native', () => jest.requireActual('../../../test/phone/mockReactNative'));
jest.mock('expo-media-library', () => jest.requireActual('../../../test/phone/mockMediaLibrary'));

describe('reading', () => {
  test.each(['all', 'limited', 'none'] as const)('reports %s access on iOS', async (access) => {
    getPermissionsAsync.mockResolvedValue(buildPermissionResponse(access, false));

    expect(await getReadPermission()).toEqual({ access, canAskAgain: false });
  });

  test('asks for photos only', async () => {
    await requestReadPermission();

    expect(requestPermissionsAsync).toHaveBeenCalledWith(false, ['photo']);
  });

  test('reports a limited grant on Android 14', async () => {
    setAndroid(34);
    grantedPermissions.add('READ_MEDIA_VISUAL_USER_SELECTED');
    getPermissionsAsync.mockResolvedValue(buildPermissionResponse('limited'));

    expect((await getReadPermission()).access).toBe('limited');
  });

  test.each([
    [29, 'READ_EXTERNAL_STORAGE', 'none'],
    [33, 'READ_MEDIA_IMAGES', 'none'],
    [34, 'READ_MEDIA_IMAGES', 'limited'],
  ] as const)(
    'reports full access on API level %i when only the media location is withheld',
    async (apiLevel, readPermission, reportedAccess) => {
      setAndroid(apiLevel);
      grantedPermissions.add(readPermission);
      getPermissionsAsync.mockResolvedValue(buildPermissionResponse(reportedAccess));

      expect((await getReadPermission()).access).toBe('all');
    },
  );
});

describe('media location', () => {
  test('is always available on iOS', async () => {
    expect(await hasLocationAccess()).toBe(true);
  });

  test('is always available before Android 10', async () => {
    setAndroid(28);

    expect(await hasLocationAccess()).toBe(true);
  });

  test('is withheld from Android 10 without ACCESS_MEDIA_LOCATION', async () => {
    setAndroid(29);

    expect(await hasLocationAccess()).toBe(false);
  });

  test('is requested as ACCESS_MEDIA_LOCATION', async () => {
    setAndroid();

    await requestLocationAccess();

    expect(PermissionsAndroid.request).toHaveBeenCalledWith(
      'android.permission.ACCESS_MEDIA_LOCATION',
    );
  });

  test('stays withheld when Android no longer asks', async () => {
    setAndroid();
    PermissionsAndroid.request.mockResolvedValue('never_ask_again');

    expect(await requestLocationAccess()).toBe(false);
  });
});

describe('saving', () => {
  test('needs no prompt on iOS with a limited grant', async () => {
    getPermissionsAsync.mockResolvedValue(buildPermissionResponse('limited'));

    expect(await requestSavePermission()).toBe(true);
    expect(requestPermissionsAsync).not.toHaveBeenCalled();
  });

  test('asks for add-only access on iOS without a grant', async () => {
    await requestSavePermission();

    expect(requestPermissionsAsync).toHaveBeenCalledWith(true);
  });

  test('asks for WRITE_EXTERNAL_STORAGE on Android 10', async () => {
    setAndroid(29);

    await requestSavePermission();

    expect(PermissionsAndroid.request).toHaveBeenCalledWith(
      'android.permission.WRITE_EXTERNAL_STORAGE',
    );
  });

  test('needs no prompt from Android 11', async () => {
    setAndroid(30);

    expect(await requestSavePermission()).toBe(true);
    expect(PermissionsAndroid.request).not.toHaveBeenCalled();
    expect(requestPermissionsAsync).not.toHaveBeenCalled();
  });
});
