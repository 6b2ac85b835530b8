import type { z } from "zod";
import {
  PATH_PARAMETER_PATTERN,
  type Endpoint,
  type EndpointResult,
  type PathParameterNames,
  type Resource,
} from "./endpoint";
import { memoizeFunction } from "./memoize";
import { API } from "./resources";
import { noContentSchema, type BackendRequest, type Transport } from "./transport";

type PathArguments<Names extends unknown[]> = { [Index in keyof Names]: string };

type BodyArguments<Declaration> = Declaration extends { body: infer Schema }
  ? [body: z.input<Schema>]
  : Declaration extends { maxUploadBytes: number }
    ? [bytes: Uint8Array<ArrayBuffer>]
    : [];

/** Values have their parsed types, and a parameter that has a default is optional. */
type QueryValues<Input, Output> = { [Name in keyof Input]: Output[Name & keyof Output] };

type QueryArguments<Declaration> = Declaration extends { query: infer Schema }
  ? object extends z.input<Schema>
    ? [query?: QueryValues<z.input<Schema>, z.output<Schema>>]
    : [query: QueryValues<z.input<Schema>, z.output<Schema>>]
  : [];

/** A method takes the path parameters, then the body, then the query. */
type ResourceClient<Endpoints extends Resource> = {
  [Name in keyof Endpoints]: (
    ...values: [
      ...PathArguments<PathParameterNames<Endpoints[Name]["path"]>>,
      ...BodyArguments<Endpoints[Name]>,
      ...QueryArguments<Endpoints[Name]>,
    ]
  ) => Promise<EndpointResult<Endpoints[Name]>>;
};

export type BackendClient = { [Name in keyof typeof API]: ResourceClient<(typeof API)[Name]> };

function createRequest(endpoint: Endpoint, values: unknown[]): BackendRequest<unknown> {
  // The properties consume `values` in the order of a method's parameters.
  return {
    method: endpoint.method.toUpperCase(),
    path: endpoint.path.replace(PATH_PARAMETER_PATTERN, () => String(values.shift())),
    json: endpoint.body && values.shift(),
    bytes: endpoint.maxUploadBytes && values.shift(),
    query: endpoint.query && values.shift(),
    schema: endpoint.response ?? noContentSchema,
    resultStatus: endpoint.alternateResponse?.status,
  } as BackendRequest<unknown>;
}

/** Reads and maps each value on its first access. */
function mapValuesLazily<Value>(
  record: Record<string, Value>,
  mapValue: (value: Value) => unknown,
): unknown {
  const getMappedValue = memoizeFunction((key: string) => mapValue(record[key] as Value));
  const result = {};
  for (const key of Object.keys(record))
    Object.defineProperty(result, key, { enumerable: true, get: () => getMappedValue(key) });
  return result;
}

export function createBackendClient(sendRequest: Transport): BackendClient {
  return mapValuesLazily<Resource>(API, (resource) =>
    mapValuesLazily(
      resource,
      (endpoint) =>
        (...values: unknown[]) =>
          sendRequest(createRequest(endpoint, values)),
    ),
  ) as BackendClient;
}
