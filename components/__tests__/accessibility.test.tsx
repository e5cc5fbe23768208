import { render, screen } from '@testing-library/react-native';

import { pressButton } from '../../dev/testing/pressControl';
import { renderApp } from '../../dev/testing/renderApp';
import { FontScaleLimit, Spinner, Text } from '../ui';

// Queries by label also match `aria-label`, which these two native views never receive.
test('a spinner’s label reaches the native view', () => {
  render(<Spinner label="Loading prices" />);
  expect(screen.root).toHaveProp('accessibilityLabel', 'Loading prices');
});

test('a switch’s label reaches the native view', async () => {
  await renderApp();
  await pressButton('Settings');
  expect(screen.getByLabelText('Practice reminder')).toHaveProp(
    'accessibilityLabel',
    'Practice reminder',
  );
});

test.each([
  ['body', 1.3],
  ['hero', 1.2],
])('%s text takes the lowest of its own and its ancestors’ scale limits', (variant, expected) => {
  render(
    <FontScaleLimit maxScale={1.3}>
      <FontScaleLimit maxScale={1.5}>
        <Text variant={variant}>78</Text>
      </FontScaleLimit>
    </FontScaleLimit>,
  );
  expect(screen.getByText('78')).toHaveProp('maxFontSizeMultiplier', expected);
});
