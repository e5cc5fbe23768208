import { pressButton } from '../../../dev/testing/pressControl';
import { openReview } from '../../__tests__/openReview';

test.each([
  ['Share report card', 'uprights-kick-2027-03-10-1605.png'],
  ['Share clip', 'uprights-kick-2027-03-10-1605.mp4'],
])('%s opens the share sheet with %s', async (label, fileName) => {
  const { sharing } = await openReview();
  await pressButton('Share');
  await pressButton(label);
  expect(sharing.sharedFiles).toMatchObject([{ fileName }]);
});
