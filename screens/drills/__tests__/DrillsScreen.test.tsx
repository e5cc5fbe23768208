import { fireEvent, screen } from '@testing-library/react-native';
import { Text as SvgText } from 'react-native-svg';

import { openTab, pressButton, selectOption } from '../../../dev/testing/pressControl';
import { renderApp } from '../../../dev/testing/renderApp';
import { DIAGRAM_CANVAS } from '../../../domain/drills/diagrams/Diagram';
import { DRILLS, getDrill } from '../../../domain/drills/library';
import { PHASE_LABELS } from '../../../domain/scoring/checkWording';
import { PHASES } from '../../../schemas/terms';

async function renderDrills(answers = {}) {
  await renderApp({ user: 'subscriber', answers });
  await openTab('Drills');
}

function typeQuery(query) {
  fireEvent.changeText(screen.getByRole('searchbox'), query);
}

test('each phase chip lists exactly that phase’s drills', async () => {
  await renderDrills();
  for (const phase of PHASES) {
    await selectOption(PHASE_LABELS[phase]);
    const listedDrills = DRILLS.filter(({ name }) => screen.queryByText(name));
    expect(listedDrills).toEqual(DRILLS.filter((drill) => drill.phase === phase));
  }
});

test('typing filters the list', async () => {
  await renderDrills();
  typeQuery('  BÉNCH ');
  expect(await screen.findByText('Swings over a bench')).toBeVisible();
  expect(screen.queryByText('Three back, two over')).toBeNull();
});

test('searching for a miss lists the drills that correct it', async () => {
  await renderDrills();
  typeQuery('wide left');
  expect(await screen.findByText('Kicks down a yard line')).toBeVisible();
});

test('a search without results offers to show every drill', async () => {
  await renderDrills();
  await selectOption('Contact');
  typeQuery('punt');
  await pressButton('Show all drills');
  expect(screen.getByText('Three back, two over')).toBeVisible();
});

test('a drill shows its purpose, diagram, equipment, steps and usual mistake', async () => {
  const drill = getDrill('steps_back_and_over');
  await renderDrills();
  await pressButton(drill.name);
  for (const text of [drill.purpose, ...drill.equipment, ...drill.steps, drill.commonMistake]) {
    expect(screen.getByText(text, { exact: false })).toBeVisible();
  }
  expect(
    screen.getByRole('img', { name: `From above. ${drill.diagram.description}` }),
  ).toBeVisible();
});

test.each([
  ['right', -1],
  ['left', 1],
])('a %s-footed kicker’s stance is drawn on the plant side', async (foot, expectedSign) => {
  await renderDrills({ foot });
  await pressButton('Three back, two over');
  const stanceLabel = screen
    .UNSAFE_getAllByType(SvgText)
    .find(({ props }) => props.children === 'Mark');
  expect(Math.sign(stanceLabel.props.x - DIAGRAM_CANVAS.width / 2)).toBe(expectedSign);
});
