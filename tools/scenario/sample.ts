import { locate, type Route, type Sent } from '@shoal/core/contract/route';
import type { Client } from '../client';
import type { Scenario } from './scenario';

export interface SampleRequest {
  route: Route;
  caller: Client;
  input: object;
  /** The upload of a route that has an `uploadLimit`. */
  file?: File;
}

/** One valid request to `route`. */
export interface Sample {
  route: Route;
  expectedStatus: number;
  /** Creates the records that the request consumes, so a sample can be prepared and sent repeatedly. */
  prepareRequest: (scenario: Scenario) => Promise<SampleRequest>;
}

/** A `const` type parameter keeps enum values literal, but also infers arrays as readonly. */
type ReadonlyFields<Input> = { [Field in keyof Input]: Readonly<Input[Field]> };

type SampleArguments<Input> = [caller: Client, input: Input, file?: File];

export function defineSample<R extends Route, const Input extends ReadonlyFields<Sent<R>>>(
  route: R,
  prepareArguments: (scenario: Scenario) => SampleArguments<Input> | Promise<SampleArguments<Input>>,
  expectedStatus = 200,
): Sample {
  return {
    route,
    expectedStatus,
    async prepareRequest(scenario) {
      const [caller, input, file] = await prepareArguments(scenario);
      return { route, caller, input, file };
    },
  };
}

export function sendRequest({ route, caller, input, file }: SampleRequest): Promise<Response> {
  const { url, body } = locate(route, input);
  if (!file) return caller.fetch(route.method, url, body);
  const form = new FormData();
  form.append('file', file);
  return caller.fetch(route.method, url, form);
}
