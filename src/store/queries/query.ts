import type { ApiClient } from '../../api/client';

/** One read from the server. Its response is stored, and can be read, only under `key`. */
export interface Query<Data> {
  name: string;
  key: string;
  fetchData: (api: ApiClient) => Promise<Data>;
}

type QueryParams = string | object;

function serializeParams(params: QueryParams): string {
  return typeof params === 'string'
    ? params
    : JSON.stringify(Object.entries(params).sort());
}

/**
 * Returns a function that builds the Query for some parameters. The key contains every parameter,
 * so a response for one company, period or record is never shown for another.
 */
export function defineQuery<Params extends QueryParams, Data>(
  name: string,
  endpoint: (api: ApiClient, params: Params) => Promise<Data>,
): (params: Params) => Query<Data> {
  return params => ({
    name,
    key: `${name}/${serializeParams(params)}`,
    fetchData: api => endpoint(api, params),
  });
}
