// Usage: npm run fit -- [template] [events] [form]
// Refits every fitted number from data/, and prints the accuracy on takes that were left out.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { calibrateFormModel } from './calibrateFormModel';
import { createRandom } from './createRandom';
import type { Dataset } from './dataset/Dataset';
import { readDatasetPart, splitHeldOut } from './dataset/datasetFiles';
import { createKickSimulator } from './examples/createKickSimulator';
import { listEventExamples } from './examples/eventExamples';
import { labelRenderedKick, type LabelledKick } from './examples/LabelledKick';
import { fitEventModel } from './fitEventModel';
import { fitFormNetworks, LEFT_OUT_TAKES } from './fitFormNetworks';
import { fitTemplate } from './fitTemplate';
import { fitErrorFraction, listTrials, scoreCheck, scoreVerdicts, type Trial } from './scoreTrials';
import { CHECK_KEYS } from '../../schemas/terms';
import { createRecord } from '../../utils/createRecord';
import { roundTo } from '../../utils/statistics';

const SEED = 1;

function writeJson(projectPath: string, value: unknown): void {
  writeFileSync(join(__dirname, '../..', projectPath), `${JSON.stringify(value)}\n`);
  console.log(`Wrote ${projectPath}`);
}

function* simulateKicks(
  { renderedKicks, motions }: Dataset,
  maxCameraCount = Infinity,
): Iterable<LabelledKick> {
  const simulateKick = createKickSimulator(renderedKicks, createRandom(SEED + 1));
  for (const motion of motions) {
    for (const camera of motion.cameras.slice(0, maxCameraCount))
      yield simulateKick(motion, camera);
  }
}

function refitTemplate(dataset: Dataset): void {
  writeJson('engine/estimators/fitted/kickTemplate.json', fitTemplate(dataset));
}

function refitEvents(dataset: Dataset): void {
  const random = createRandom(SEED);
  const examples = listEventExamples(dataset, simulateKicks(dataset, 2), random);
  writeJson('engine/estimators/fitted/eventModel.json', fitEventModel(examples, random));
}

function printAccuracy(title: string, trials: Trial[], errorFraction: number): void {
  console.log(`${title} (${trials.length} rendered kicks)`);
  console.table(createRecord(CHECK_KEYS, (checkKey) => scoreCheck(trials, checkKey)));
  console.log('Verdicts', scoreVerdicts(trials, errorFraction));
}

function refitForm(dataset: Dataset): void {
  const { fitted, heldOut } = splitHeldOut(dataset.renderedKicks);
  const [fittedKicks, calibrationKicks] = [fitted, heldOut].map((kicks) =>
    kicks.map(labelRenderedKick),
  );
  const simulatedKicks = simulateKicks({ ...dataset, renderedKicks: fitted });
  const ensemble = fitFormNetworks(fittedKicks, simulatedKicks, createRandom(SEED));
  const model = calibrateFormModel(ensemble, calibrationKicks, fittedKicks);
  const trials = listTrials(model, calibrationKicks);
  const errorFraction = fitErrorFraction(trials);
  const typicalErrors = createRecord(CHECK_KEYS, (checkKey) =>
    roundTo(scoreCheck(trials, checkKey).meanError, 1),
  );
  writeJson('engine/estimators/fitted/formModel.json', model);
  writeJson('domain/scoring/verdictMargin.json', { errorFraction });
  writeJson('domain/scoring/meanErrors.json', typicalErrors);

  const leftOutTrials = LEFT_OUT_TAKES.flatMap((takes, index) =>
    listTrials(
      { ...model, networks: [model.networks[index]] },
      fittedKicks.filter(({ truth }) => takes.includes(truth.take)),
    ),
  );
  printAccuracy('Unseen kicks', trials, errorFraction);
  printAccuracy('Unseen takes, each by one network alone', leftOutTrials, errorFraction);
}

const STAGES = { template: refitTemplate, events: refitEvents, form: refitForm };

function runFit(stageNames: string[]): void {
  if (!stageNames.every((name) => name in STAGES)) {
    console.error(`Usage: npm run fit -- [${Object.keys(STAGES).join('] [')}]`);
    process.exit(2);
  }
  const dataset = {
    renderedKicks: splitHeldOut(readDatasetPart('renderedKicks')).fitted,
    renderedNonKicks: splitHeldOut(readDatasetPart('renderedNonKicks')).fitted,
    motions: readDatasetPart('motions'),
    realKicks: readDatasetPart('realKicks'),
    realNonKicks: readDatasetPart('realNonKicks'),
  };
  for (const [name, refitStage] of Object.entries(STAGES)) {
    if (stageNames.length === 0 || stageNames.includes(name)) refitStage(dataset);
  }
}

runFit(process.argv.slice(2));
