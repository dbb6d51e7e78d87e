import { max, mean, sum } from 'd3-array';

const AGGREGATE_FUNCTIONS = { sum, mean, max };

export const hasValues = values => values.some(value => value !== null);

/** Skips null `values`. Returns null if there is no number among them. */
export const aggregateValues = (aggregation, values) =>
  hasValues(values) ? AGGREGATE_FUNCTIONS[aggregation](values) : null;
