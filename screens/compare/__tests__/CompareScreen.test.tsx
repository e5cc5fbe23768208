import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../dev/testing/pressControl';
import { openReview } from '../../__tests__/openReview';

const OLDER_KICKS = [
  { createdAt: '2027-03-08T09:00', overallScore: 95, measured: { follow_through_height: 120 } },
  { createdAt: '2027-03-09T10:30', overallScore: 60, measured: { follow_through_height: 40 } },
];

async function openComparison(kicks) {
  await openReview({ overallScore: 80, measured: { follow_through_height: 70 } }, { kicks });
  await pressButton(/^Compare/);
}

test('a kick is compared with the personal best by default', async () => {
  await openComparison(OLDER_KICKS);
  expect(screen.getByText('−50%')).toBeVisible();
});

test('another kick can be chosen', async () => {
  await openComparison(OLDER_KICKS);
  await pressButton(/Change/);
  await pressButton(/10:30/);
  expect(screen.getByText('+30%')).toBeVisible();
});

test('a first kick has nothing to compare with', async () => {
  await openComparison([]);
  expect(screen.getByText('Nothing to compare with yet')).toBeVisible();
});

test('both kicks show their score and date', async () => {
  await openComparison(OLDER_KICKS);
  expect(screen.getByLabelText('Score 80')).toBeVisible();
  expect(screen.getByText(/Mar 10, 4:05/)).toBeVisible();
  expect(screen.getByLabelText('Score 95')).toBeVisible();
  expect(screen.getByText(/Mar 8, 9:00/)).toBeVisible();
});
