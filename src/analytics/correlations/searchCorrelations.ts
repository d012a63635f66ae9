import { maxIndex } from 'd3-array';
import clamp from 'lodash/clamp';
import compact from 'lodash/compact';
import maxBy from 'lodash/maxBy';
import sortBy from 'lodash/sortBy';
import { mapInSteps, visitPairsInSteps, type Steps } from '../../utils/steps';
import type { Calendar } from '../calendar';
import { pairDailyValues } from '../combined/dayPairs';
import type { DayIndex } from '../day';
import type { MetricHistory } from '../history';
import { buildCorrelation, type Correlation, type Hypothesis } from './correlation';
import { computeResiduals, type Residuals } from './residuals';
import {
  isSignificant,
  isSubstantial,
  MIN_PAIRED_DAY_COUNT,
  testCorrelation,
  type CorrelationTest,
} from './significance';
import { buildVariables, type Variable } from './variables';

export const CORRELATION_DAY_COUNT = 180;
const MAX_CORRELATION_COUNT = 8;

export interface CorrelationReport {
  /** Strongest first, at most one for each pair of metrics. */
  correlations: Correlation[];
  /** The further paired days that the best-covered pair needs for a test; 0 when it has enough. */
  missingDayCount: number;
}

interface AdjustedVariable extends Variable {
  residuals: Residuals;
}

interface Candidate extends Hypothesis {
  predictor: AdjustedVariable;
  outcome: AdjustedVariable;
  test: CorrelationTest;
}

/** Of two variables on the same day, the one with the lower rank reads better as the predictor. */
function getOutcomeRank({ type, metric }: Variable): number {
  if (type === 'occurrence') {
    return 0;
  }
  return metric.kind === 'rating' ? 2 : 1;
}

function adjustVariable(variable: Variable): AdjustedVariable | undefined {
  const residuals = computeResiduals(variable.values);
  return residuals && { ...variable, residuals };
}

function testHypothesis(
  predictor: AdjustedVariable,
  outcome: AdjustedVariable,
  lagDays: Hypothesis['lagDays'],
): Candidate | undefined {
  const test = testCorrelation(predictor.residuals, outcome.residuals, lagDays);
  return test && { predictor, outcome, lagDays, test };
}

function* findSignificantCandidates(variables: Variable[]): Steps<Candidate[]> {
  const adjustedVariables = yield* mapInSteps(sortBy(variables, getOutcomeRank), adjustVariable);
  const candidates: Candidate[] = [];
  let testCount = 0;

  yield* visitPairsInSteps(compact(adjustedVariables), (first, second) => {
    const pairCandidates = compact([
      testHypothesis(first, second, 0),
      testHypothesis(first, second, 1),
      testHypothesis(second, first, 1),
    ]);
    testCount += pairCandidates.length;
    const strongest = maxBy(
      pairCandidates.filter(({ test }) => isSubstantial(test)),
      ({ test }) => test.zScore,
    );
    if (strongest) {
      candidates.push(strongest);
    }
  });
  return candidates.filter(({ test }) => isSignificant(test, testCount));
}

function* countMissingDays(variables: Variable[]): Steps<number> {
  let missingDayCount = MIN_PAIRED_DAY_COUNT;
  yield* visitPairsInSteps(variables, (first, second) => {
    if (missingDayCount > 0) {
      const pairedDayCount = pairDailyValues(first.values, second.values, 0).length;
      missingDayCount = clamp(MIN_PAIRED_DAY_COUNT - pairedDayCount, 0, missingDayCount);
    }
  });
  return missingDayCount;
}

/** Selects by repeated maximum, because sorting up to 19,900 candidates is too long for a step. */
function* buildStrongestCorrelations(
  candidates: Candidate[],
  firstDay: DayIndex,
): Steps<Correlation[]> {
  const remainingCandidates = [...candidates];
  const correlations: Correlation[] = [];
  while (remainingCandidates.length > 0 && correlations.length < MAX_CORRELATION_COUNT) {
    const index = maxIndex(remainingCandidates, ({ test }) => Math.abs(test.coefficient));
    const [{ test, ...hypothesis }] = remainingCandidates.splice(index, 1);
    const correlation = buildCorrelation(hypothesis, test.coefficient, firstDay);
    if (correlation) {
      correlations.push(correlation);
    }
    yield;
  }
  return correlations;
}

/** Searches the CORRELATION_DAY_COUNT days that end yesterday: today's totals are incomplete. */
export function* searchCorrelations(
  histories: MetricHistory[],
  { today }: Calendar,
): Steps<CorrelationReport> {
  const range = { firstDay: today - CORRELATION_DAY_COUNT, lastDay: today - 1 };
  const variables = yield* buildVariables(histories, range);
  const candidates = yield* findSignificantCandidates(variables);
  const correlations = yield* buildStrongestCorrelations(candidates, range.firstDay);
  const missingDayCount = correlations.length > 0 ? 0 : yield* countMissingDays(variables);
  return { correlations, missingDayCount };
}
