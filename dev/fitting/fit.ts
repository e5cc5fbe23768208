// Usage: npm run fit -- [template] [events] [legs] [form]
// Refits every fitted number from data/, and prints the accuracy on takes that were left out.
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { calibrateFormModel } from './calibrateFormModel';
import { createRandom } from './createRandom';
import type { Dataset, KickMotion } from './dataset/Dataset';
import { readDatasetPart, splitHeldOut } from './dataset/datasetFiles';
import { createKickSimulator } from './examples/createKickSimulator';
import { listEventExamples } from './examples/eventExamples';
import { labelRenderedKick, type LabelledKick, type LabelledRender } from './examples/LabelledKick';
import { fitEventModel } from './fitEventModel';
import { fitFormNetworks, LEFT_OUT_TAKES } from './fitFormNetworks';
import { fitLegModel } from './fitLegModel';
import { fitTemplate } from './fitTemplate';
import { scoreLegs } from './scoreLegs';
import { fitErrorFraction, listTrials, scoreCheck, scoreVerdicts, type Trial } from './scoreTrials';
import { loadTrainingBackend } from './trainNetwork';
import { CHECK_KEYS } from '../../schemas/terms';
import { createRecord } from '../../utils/createRecord';
import { roundTo } from '../../utils/statistics';

const SEED = 1;
const COPIES_PER_MOTION = { events: 2, form: 12 };
const PROJECT_DIRECTORY = join(__dirname, '../..');
const LEG_MODEL_PATH = 'engine/estimators/fitted/legModel.json';

function writeJson(projectPath: string, value: unknown): void {
  writeFileSync(join(PROJECT_DIRECTORY, projectPath), `${JSON.stringify(value)}\n`);
  console.log(`Wrote ${projectPath}`);
}

function* simulateKicks(
  renderedKicks: LabelledRender[],
  motions: KickMotion[],
  copiesPerMotion: number,
): Iterable<LabelledKick> {
  const simulateKick = createKickSimulator(renderedKicks, createRandom(SEED + 1));
  for (const motion of motions) {
    for (let index = 0; index < copiesPerMotion; index++)
      yield simulateKick(motion, motion.cameras[index % motion.cameras.length]);
  }
}

function refitTemplate(dataset: Dataset): void {
  writeJson('engine/estimators/fitted/kickTemplate.json', fitTemplate(dataset));
}

function refitEvents(dataset: Dataset): void {
  const random = createRandom(SEED);
  const renderedKicks = dataset.renderedKicks.map((kick) => labelRenderedKick(kick));
  const simulatedKicks = simulateKicks(renderedKicks, dataset.motions, COPIES_PER_MOTION.events);
  const examples = listEventExamples(dataset, simulatedKicks, random);
  writeJson('engine/estimators/fitted/eventModel.json', fitEventModel(examples, random));
}

function refitLegs(dataset: Dataset): void {
  const { fitted, heldOut } = splitHeldOut(dataset.renderedKicks);
  const legModel = fitLegModel(fitted, createRandom(SEED));
  writeJson(LEG_MODEL_PATH, legModel);
  console.log(`Share of misplaced joints (${heldOut.length} unseen rendered kicks)`);
  console.table({
    poseModel: scoreLegs(heldOut.map((kick) => labelRenderedKick(kick))),
    corrected: scoreLegs(heldOut.map((kick) => labelRenderedKick(kick, legModel))),
  });
}

function printAccuracy(title: string, trials: Trial[], errorFraction: number): void {
  console.log(`${title} (${trials.length} rendered kicks)`);
  console.table(createRecord(CHECK_KEYS, (checkKey) => scoreCheck(trials, checkKey)));
  console.log('Verdicts', scoreVerdicts(trials, errorFraction));
}

function refitForm(dataset: Dataset): void {
  const { fitted, heldOut } = splitHeldOut(dataset.renderedKicks);
  const legModel = JSON.parse(readFileSync(join(PROJECT_DIRECTORY, LEG_MODEL_PATH), 'utf8'));
  const [fittedKicks, calibrationKicks] = [fitted, heldOut].map((kicks) =>
    kicks.map((kick) => labelRenderedKick(kick, legModel)),
  );
  const simulatedKicks = simulateKicks(fittedKicks, dataset.motions, COPIES_PER_MOTION.form);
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

const STAGES = { template: refitTemplate, events: refitEvents, legs: refitLegs, form: refitForm };

async function runFit(stageNames: string[]): Promise<void> {
  if (!stageNames.every((name) => name in STAGES)) {
    console.error(`Usage: npm run fit -- [${Object.keys(STAGES).join('] [')}]`);
    process.exit(2);
  }
  await loadTrainingBackend();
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

void runFit(process.argv.slice(2));
