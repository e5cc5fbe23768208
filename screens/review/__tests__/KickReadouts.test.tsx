import { screen } from '@testing-library/react-native';

import { createTestAnalysis } from '../../../dev/testing/createTestAnalysis';
import { openReview } from '../../__tests__/openReview';

function openReadouts(readouts) {
  return openReview({
    analysis: createTestAnalysis({ readouts: { cameraAngleDeg: 5, ...readouts } }),
  });
}

test('the review shows plant width and approach time', async () => {
  await openReadouts({ plantWidthPercent: 33.4, firstStepToContactMs: 1_310 });
  expect(screen.getByText('33%')).toBeVisible();
  expect(screen.getByText('1.3 s')).toBeVisible();
});

test('a clip that starts in motion has no approach time', async () => {
  await openReadouts({ plantWidthPercent: 33.4, firstStepToContactMs: null });
  expect(screen.queryByText('Approach time')).toBeNull();
  expect(screen.getByText(/start the trim while you are standing still/)).toBeVisible();
});
