import fc from 'fast-check';
import { getInputFields } from '../support/contract';
import { listBoundaryValues, WRONG_TYPE_VALUES } from './values';

const RUNS_PER_FIELD = Number(process.env.FUZZ_RUNS ?? 5);

/** Returns `{ path, schema }` for the field at `path`, and for each field nested in it. */
function listFields(path, schema) {
  const children = schema.items ? [[0, schema.items]] : Object.entries(schema.properties ?? {});
  return [
    { path, schema },
    ...children.flatMap(([key, childSchema]) => listFields([...path, key], childSchema)),
  ];
}

export function listInputFields(operation) {
  return Object.entries(getInputFields(operation)).flatMap(([name, schema]) => listFields([name], schema));
}

function createMutationArbitrary({ path, schema }) {
  const value = fc.oneof(
    { weight: 4, arbitrary: fc.constantFrom(...listBoundaryValues(path.at(-1), schema)) },
    { weight: 1, arbitrary: fc.constantFrom(...WRONG_TYPE_VALUES) },
  );
  return fc.record({ path: fc.constant(path), value });
}

/** Returns a copy of `input` with `value` at `path`. */
export function applyMutation(input, { path: [key, ...remainingPath], value }) {
  const copy = typeof key === 'number' ? [...(input ?? [])] : { ...input };
  copy[key] = remainingPath.length > 0 ? applyMutation(copy[key], { path: remainingPath, value }) : value;
  return copy;
}

/** Asserts `predicate` on seeded mutations of the input of `operation`, which is a route or a socket event. */
export function assertForMutations(operation, predicate) {
  const fields = listInputFields(operation);
  const mutation = fc.oneof(...fields.map(createMutationArbitrary));
  // With one seed for all, operations that have equal schemas would get equal mutations.
  const seed = fc.readConfigureGlobal().seed + fc.hash(operation.summary);
  return fc.assert(fc.asyncProperty(mutation, predicate), {
    seed,
    numRuns: RUNS_PER_FIELD * fields.length,
    unbiased: true,
    endOnFailure: true,
  });
}
