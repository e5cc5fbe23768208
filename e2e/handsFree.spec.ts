import { execFileSync } from 'node:child_process';

import { expect, test } from '@playwright/test';

import { getVisibleText, launchApp, pressButton } from './support/app';
import { expectAfterAnalysis, recordServerRequests } from './support/kickFlow';
import { getSampleClipPath } from '../dev/analysis/sampleClips';

const CLIP_NAMES = ['field_goal', 'practice_swing', 'field_goal', 'field_goal'];

/** Joins the clips, each after two seconds of its first frame. */
function writePracticeVideo(outputPath) {
  const stance = 'fps=30,scale=720:1280,setsar=1,tpad=start_duration=2:start_mode=clone';
  const filters = CLIP_NAMES.map((_, index) => `[${index}:v]${stance}[v${index}];`).join('');
  const labels = CLIP_NAMES.map((_, index) => `[v${index}]`).join('');
  execFileSync('ffmpeg', [
    ...CLIP_NAMES.flatMap((name) => ['-i', getSampleClipPath(name)]),
    ...['-filter_complex', `${filters}${labels}concat=n=${CLIP_NAMES.length}`],
    ...['-v', 'error', '-preset', 'ultrafast', '-crf', '18', '-g', '15', outputPath],
  ]);
}

test('a practice of three kicks and a swing runs offline, and is scored on reconnect', async ({
  page,
}, testInfo) => {
  test.slow();
  const videoPath = testInfo.outputPath('practice.mp4');
  writePracticeVideo(videoPath);
  await page.route('/practice.mp4', (route) => route.fulfill({ path: videoPath }));
  await launchApp(page, { user: 'subscriber', isOnline: false });
  await page.evaluate(() => window.uprights.liveCamera.playFile('/practice.mp4'));
  const serverRequests = recordServerRequests(page);

  await pressButton(page, 'Start practice');
  await pressButton(page, 'Start');
  await pressButton(page, 'Parent or guardian: agree and start');
  await expectAfterAnalysis(getVisibleText(page, '3 kicks saved')).toBeVisible();
  const spokenTexts = await page.evaluate(() => window.uprights.speaker.spokenTexts);
  await pressButton(page, 'End practice');

  await expect(page.getByRole('heading', { name: 'Practice summary' })).toBeVisible();
  await expect(getVisibleText(page, '3 kicks not scored yet')).toBeVisible();
  expect(spokenTexts).toContain('Your whole body is in frame.');
  expect(spokenTexts.filter((text) => /Good\. \d+ degrees right\./.test(text))).toHaveLength(3);
  expect(serverRequests).toEqual([]);

  await page.evaluate(() => window.uprights.connectivity.setOnline(true));

  await expectAfterAnalysis(page.getByRole('button', { name: /^Open kick \d, score/ })).toHaveCount(
    3,
  );
  for (const directory of ['segments', 'recordings']) {
    const listDirectory = () =>
      page.evaluate((path) => window.uprights.fileStore.listDirectory(path), directory);
    await expect.poll(listDirectory).toEqual([]);
  }
});
