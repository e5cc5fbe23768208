import Constants from 'expo-constants';

import { RELEASE_ENVIRONMENT } from './releaseProject';
import { readReleaseSettings } from '../readReleaseSettings';
import { parseReleaseEnvironment, pickReleaseVariables } from '../releaseEnvironment';

jest.mock('expo-constants', () => ({ expoConfig: {} }));

const pickWith = (variables) => pickReleaseVariables({ ...RELEASE_ENVIRONMENT, ...variables });
const parseWith = (variables) => parseReleaseEnvironment({ ...RELEASE_ENVIRONMENT, ...variables });

describe('release settings', () => {
  test('reach the app as they were set at build time', () => {
    Constants.expoConfig.extra = { environment: pickWith({ FUNCTIONS_URL: ' https://a.test/ ' }) };
    expect(readReleaseSettings()).toEqual({
      firebase: { apiKey: 'test-key', projectId: 'uprights-test' },
      functionsUrl: 'https://a.test',
      google: {
        iosClientId: 'ios.apps.googleusercontent.com',
        androidClientId: 'android.apps.googleusercontent.com',
      },
      apple: { serviceId: 'test.uprights.signin' },
    });
  });

  test("leave out the build machine's other variables", () => {
    expect(pickWith({ NPM_TOKEN: 'secret' })).not.toHaveProperty('NPM_TOKEN');
  });

  test.each(Object.keys(RELEASE_ENVIRONMENT))('name a missing or blank %s', (name) => {
    expect(() => parseWith({ [name]: undefined })).toThrow(`${name} is not set`);
    expect(() => parseWith({ [name]: ' ' })).toThrow(`${name} is not set`);
  });

  test.each([
    ['FUNCTIONS_URL', 'http://functions.uprights.test'],
    ['GOOGLE_IOS_CLIENT_ID', 'com.googleusercontent.apps.ios'],
    ['APPLICATION_ID', 'com.example.my_app'],
  ])('refuse %s=%s', (name, value) => {
    expect(() => parseWith({ [name]: value })).toThrow(`${name} must`);
  });
});
