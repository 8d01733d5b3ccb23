import {
  AxiosError,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

import { Accounts } from './accounts';
import { cloneJson } from './fixtures';
import {
  HttpError,
  matchPath,
  SWITCHABLE_ERRORS,
  type AuthenticatedRequest,
  type Method,
  type RouteRequest,
} from './http';
import type { Path, RequestBody, ResponseBody } from './operations';
import { UpdatesEndpoint } from './updates';

/** A method and a path template, such as "GET /reconciliations/{reconciliation_id}". */
type RouteName = `${Method} ${Path}`;

type Failure =
  keyof typeof SWITCHABLE_ERRORS | HttpError | 'network' | 'timeout';

interface Route {
  method: Method;
  path: Path;
  handle: (request: RouteRequest<never>, accessToken: string) => unknown;
}

interface RecordedRequest extends RouteRequest<unknown> {
  routeName: RouteName;
  timeoutMs: number | undefined;
}

/** The API in memory, behind an axios adapter. createApiStandIn registers each feature's routes. */
export class ApiStandIn {
  readonly accounts = new Accounts();
  readonly updates = new UpdatesEndpoint(this.accounts, () => this.isReachable);

  private isReachable = true;
  private readonly routes: Route[] = [];
  private readonly requests: RecordedRequest[] = [];
  private readonly failures = new Map<RouteName, Failure>();
  private readonly responseDelays = new Map<RouteName, Promise<void>>();

  addPublicRoute<M extends Method, P extends Path>(
    method: M,
    path: P,
    handle: (request: RouteRequest<RequestBody<M, P>>) => ResponseBody<M, P>,
  ): void {
    this.routes.push({ method, path, handle });
  }

  /** Adds a route that checks the access token and `companyId`. It replaces an earlier one for `path`. */
  addRoute<M extends Method, P extends Path>(
    method: M,
    path: P,
    handle: (
      request: AuthenticatedRequest<RequestBody<M, P>>,
    ) => ResponseBody<M, P>,
  ): void {
    this.routes.unshift({
      method,
      path,
      handle: (request, accessToken) => {
        const user = this.accounts.authenticate(accessToken);
        const { companyId } = request.query;
        if (companyId !== undefined && !user.companyIds.includes(companyId)) {
          throw SWITCHABLE_ERRORS[404];
        }
        return handle({ ...request, user });
      },
    });
  }

  /** Fails every request to the route until the returned function is called. */
  failRequests(routeName: RouteName, failure: Failure): () => void {
    this.failures.set(routeName, failure);
    return () => this.failures.delete(routeName);
  }

  /** Computes the route's responses at once, and delivers them when the returned function is called. */
  delayResponses(routeName: RouteName): () => void {
    let deliverResponses = () => {};
    const delay = new Promise<void>(resolve => {
      deliverResponses = resolve;
    });
    this.responseDelays.set(routeName, delay);
    return () => {
      this.responseDelays.delete(routeName);
      deliverResponses();
    };
  }

  listRequests(routeName: RouteName): RecordedRequest[] {
    return this.requests.filter(request => request.routeName === routeName);
  }

  setReachable(isReachable: boolean): void {
    this.isReachable = isReachable;
    if (!isReachable) {
      this.updates.closeAll();
    }
  }

  async handleRequest(
    config: InternalAxiosRequestConfig,
  ): Promise<AxiosResponse> {
    if (!this.isReachable) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const { route, pathParams } = this.findRoute(config);
    const routeName: RouteName = `${route.method} ${route.path}`;
    const request = {
      pathParams,
      query: readQuery(config),
      body: readBody(config),
    };
    this.requests.push({ ...request, routeName, timeoutMs: config.timeout });

    const response = this.buildResponse(
      route,
      request,
      this.failures.get(routeName),
      config,
    );
    await this.responseDelays.get(routeName);
    if (response.status >= 400) {
      throw new AxiosError(
        `Status ${response.status}`,
        AxiosError.ERR_BAD_RESPONSE,
        config,
        undefined,
        response,
      );
    }
    return response;
  }

  private findRoute({ method = '', url = '' }: InternalAxiosRequestConfig) {
    for (const route of this.routes) {
      const pathParams =
        route.method === method.toUpperCase()
          ? matchPath(route.path, url)
          : null;
      if (pathParams !== null) {
        return { route, pathParams };
      }
    }
    throw new Error(
      `The API stand-in has no route for ${method.toUpperCase()} ${url}.`,
    );
  }

  private buildResponse(
    route: Route,
    request: RouteRequest<unknown>,
    failure: Failure | undefined,
    config: InternalAxiosRequestConfig,
  ): AxiosResponse {
    if (failure === 'network' || failure === 'timeout') {
      throw new AxiosError(
        failure,
        failure === 'network' ? AxiosError.ERR_NETWORK : AxiosError.ETIMEDOUT,
        config,
      );
    }
    const envelope = { statusText: '', headers: {}, config };
    try {
      if (failure !== undefined) {
        throw typeof failure === 'number'
          ? SWITCHABLE_ERRORS[failure]
          : failure;
      }
      const accessToken = String(config.headers.Authorization).replace(
        'Bearer ',
        '',
      );
      const body = route.handle(request as RouteRequest<never>, accessToken);
      return { ...envelope, status: 200, data: cloneJson(body ?? null) };
    } catch (error) {
      if (!(error instanceof HttpError)) {
        throw error;
      }
      return {
        ...envelope,
        status: error.status,
        data: { code: error.code, message: error.message },
      };
    }
  }
}

function readQuery({
  params = {},
}: InternalAxiosRequestConfig): Record<string, string> {
  const entries = Object.entries(params).filter(
    ([, value]) => value !== undefined && value !== null,
  );
  return Object.fromEntries(
    entries.map(([name, value]) => [name, String(value)]),
  );
}

function readBody({ data }: InternalAxiosRequestConfig): unknown {
  return typeof data === 'string' ? JSON.parse(data) : data;
}
