import runUtilityLibraries from './runUtilityLibraries';
import { RELEASE_ENVIRONMENT } from '../../../config/__tests__/releaseProject';
import { runUnderHermes } from '../runUnderHermes';
import {
  createTestClip,
  readFrameNumbers,
  rotateByMetadata,
  SOUND_AND_LOCATION,
} from '../testClips';

describe('under Hermes', () => {
  test('mediabunny reads a clip and extracts its video track', () => {
    const clips = [
      rotateByMetadata(createTestClip({ size: '48x64', outputArguments: SOUND_AND_LOCATION })),
      createTestClip({ outputArguments: '-c:v libx265 -tag:v hvc1 -f mov' }),
    ];
    const input = clips.map((clip) => Array.from(clip));
    const results = runUnderHermes(require.resolve('./runVideoLibrary'), input);

    expect(results).toHaveLength(clips.length);
    results.forEach(({ info, videoTrack }, index) => {
      const bytes = Buffer.from(videoTrack);
      expect(info).toMatchObject({ durationMs: 2000, frameSize: { width: 64, height: 48 } });
      expect(readFrameNumbers(bytes)).toEqual(readFrameNumbers(clips[index]));
      expect(bytes.includes('soun') || bytes.includes('loci')).toBe(false);
    });
  });

  test('Firebase Auth signs in, refreshes an expired token and signs out', () => {
    const createToken = (name) => `${name}.${btoa('{"iat":1,"exp":2}')}.signature`;
    const responses = {
      '/v1/accounts:signInWithIdp': {
        localId: 'user',
        idToken: createToken('expired'),
        refreshToken: 'refresh',
        expiresIn: '1',
      },
      '/v1/token': {
        access_token: createToken('fresh'),
        refresh_token: 'next',
        expires_in: '3600',
      },
      '/v1/accounts:lookup': {
        users: [{ localId: 'user', providerUserInfo: [{ providerId: 'apple.com' }] }],
      },
    };
    expect(runUnderHermes(require.resolve('./runFirebaseAuth'), responses)).toEqual({
      signInResult: { status: 'success', account: { userId: 'user', provider: 'apple' } },
      idToken: createToken('fresh'),
      storedItemCount: 1,
      lastAccount: null,
    });
  });

  test('zod, date-fns, zustand, async-mutex and lodash.debounce give the results of Node', async () => {
    const input = RELEASE_ENVIRONMENT;
    expect(runUnderHermes(require.resolve('./runUtilityLibraries'), input)).toEqual(
      await runUtilityLibraries(input),
    );
  });
});
