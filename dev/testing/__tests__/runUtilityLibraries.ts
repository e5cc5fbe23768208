import { Mutex } from 'async-mutex';
import { format } from 'date-fns/format';
import debounce from 'lodash.debounce';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { parseReleaseEnvironment } from '../../../config/releaseEnvironment';
import { jobStateSchema } from '../../../schemas/api';
import { kickerSchema } from '../../../schemas/kicker';
import { addLocalDays, countDaysBetween } from '../../../utils/localDate';

async function runMutex() {
  const mutex = new Mutex();
  const events = [];
  async function runTask(name) {
    events.push(`${name} starts`);
    await new Promise((resolve) => setTimeout(resolve));
    events.push(`${name} ends`);
  }
  await Promise.all(['a', 'b'].map((name) => mutex.runExclusive(() => runTask(name))));
  return events;
}

function runDebounce() {
  return new Promise((resolve) => ['p', 'pl', 'plant'].forEach(debounce(resolve, 5)));
}

function runStore() {
  const store = createStore(() => ({ kickCount: 0, streak: 1 }));
  const changes = [];
  store.subscribe((state, previous) => changes.push({ state, isSame: shallow(state, previous) }));
  store.setState({ kickCount: 1 });
  return changes;
}

export default async function runUtilityLibraries(environment) {
  const kicker = {
    id: 'no UUID',
    createdAt: '2027-01-07T10:00:00.000Z',
    answers: { foot: 'left' },
  };
  return {
    'async-mutex': await runMutex(),
    'date-fns': [
      addLocalDays('2028-02-28', 2),
      countDaysBetween('2027-03-01', '2027-04-01'),
      format(new Date(2027, 0, 7, 16, 5), 'EEEE, MMM d, p'),
    ],
    'lodash.debounce': await runDebounce(),
    zod: [
      jobStateSchema.parse({ status: 'scoring' }),
      parseReleaseEnvironment(environment),
      kickerSchema.safeParse(kicker).error.issues.map(({ message }) => message),
    ],
    zustand: runStore(),
  };
}
