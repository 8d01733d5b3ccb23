import type { Page, Request } from '@playwright/test';

type Restore = () => Promise<unknown>;

/** Puts API routes into a slow or failing state, and knows when the other requests have finished. */
export class Network {
  private readonly pendingRequests = new Set<Request>();

  constructor(private readonly page: Page) {
    page.on('request', request => this.pendingRequests.add(request));
    page.on('requestfinished', request => this.pendingRequests.delete(request));
    page.on('requestfailed', request => this.pendingRequests.delete(request));
    page.on('domcontentloaded', () => this.pendingRequests.clear());
  }

  get isIdle(): boolean {
    return this.pendingRequests.size === 0;
  }

  /** Matching requests get no response. Restoring the route fails them, so they change nothing. */
  async holdRequests(urlPattern: RegExp): Promise<Restore> {
    const failures: Restore[] = [];
    await this.page.route(urlPattern, route => {
      this.pendingRequests.delete(route.request());
      failures.push(() => route.fulfill({ status: 503 }));
    });
    return async () => {
      await Promise.allSettled(failures.map(failRequest => failRequest()));
      await this.page.unroute(urlPattern);
    };
  }

  async failRequests(urlPattern: RegExp): Promise<Restore> {
    await this.page.route(urlPattern, route => route.fulfill({ status: 503 }));
    return () => this.page.unroute(urlPattern);
  }

  async setOffline(isOffline: boolean): Promise<void> {
    await this.page.evaluate(
      isOn => window.deviceControls.setAirplaneMode(isOn),
      isOffline,
    );
  }
}
