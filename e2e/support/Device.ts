import { expect, type Locator, type Page, type Request, type Route } from '@playwright/test';
import { setTimeout } from 'node:timers/promises';
import {
  API_PATH,
  getDenialStorageKey,
  SESSION_STORAGE_KEY,
  type Permission,
} from '../../dev/preview/conventions';
import type { Coordinates } from '../../src/services/types';
import type { Member } from './Member';

/** An API path with an optional method, such as `/matches` or `POST /media`. `*` is a wildcard. */
type RequestPattern = string;

/** Removes an interception. */
type Restore = () => Promise<void>;

export type ImageFile = { name: string; mimeType: string; buffer: Buffer };

/** A phone: one browser context with the preview in it. */
export class Device {
  /** Uncaught errors and crash reports. A test fails unless this is empty at its end. */
  readonly pageErrors: Error[] = [];

  private readonly loadedImageUrls = new Set<string>();

  private isOffline = false;

  constructor(
    readonly page: Page,
    private readonly previewUrl: string,
  ) {
    page.on('pageerror', error => this.pageErrors.push(error));
    page.on('requestfinished', request => {
      if (request.resourceType() === 'image') {
        this.loadedImageUrls.add(request.url());
      }
    });
  }

  /** Starts the app, in a new session of `member` if there is one. */
  async openApp(member?: Member): Promise<void> {
    if (member) {
      await this.writeStorage(SESSION_STORAGE_KEY, JSON.stringify(await member.createSession()));
    }
    await this.page.goto(`${this.previewUrl}/?framed`);
  }

  /** Waits until the app has written `text` to its storage, so that it survives a restart. */
  async waitUntilStored(text: string): Promise<void> {
    await expect.poll(() => this.page.evaluate(() => JSON.stringify(localStorage))).toContain(text);
  }

  /** A cold start: only the stored state survives. */
  async restartApp(): Promise<void> {
    await this.page.reload();
  }

  denyPermission(permission: Permission): Promise<void> {
    return this.writeStorage(getDenialStorageKey(permission), 'true');
  }

  async setLocation({ lat, lng }: Coordinates): Promise<void> {
    await this.page.context().grantPermissions(['geolocation']);
    await this.page.context().setGeolocation({ latitude: lat, longitude: lng });
  }

  /** Taps `control` and answers the image picker that it opens. */
  async pickImages(control: Locator, files: ImageFile[]): Promise<void> {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), control.click()]);
    await chooser.setFiles(files);
  }

  /** Presses the centre of `target` and moves by `offset`, without releasing. */
  async startDrag(target: Locator, offset: { x?: number; y?: number }): Promise<void> {
    await target.hover();
    const box = await target.boundingBox();
    if (!box) {
      throw new Error(`${target} has no bounding box`);
    }
    await this.page.mouse.down();
    await this.page.mouse.move(
      box.x + box.width / 2 + (offset.x ?? 0),
      box.y + box.height / 2 + (offset.y ?? 0),
      { steps: 12 },
    );
  }

  async dragCard(card: Locator, direction: 'left' | 'right'): Promise<void> {
    const distance = await this.page.evaluate(() => innerWidth * 0.45);
    await this.startDrag(card, { x: direction === 'left' ? -distance : distance });
    await this.page.mouse.up();
  }

  /** As on a phone, the app's own files and the images that it has loaded stay available. */
  async goOffline(): Promise<void> {
    // Chromium counts a page that a route served as public, and blocks its sockets to loopback.
    await this.page.context().grantPermissions(['local-network-access']);
    this.isOffline = true;
    await this.page.route('**', this.serveOffline);
    await this.page.context().setOffline(true);
  }

  async goOnline(): Promise<void> {
    // `unroute` would also continue the requests that `serveOffline` is still fetching.
    this.isOffline = false;
    await this.page.context().setOffline(false);
  }

  delayRequests(pattern: RequestPattern, delayMs: number): Promise<Restore> {
    return this.interceptRequests(pattern, async route => {
      await setTimeout(delayMs, undefined, { ref: false });
      await route.fallback();
    });
  }

  /** Keeps matching requests pending until the returned function is called. */
  async holdRequests(pattern: RequestPattern): Promise<Restore> {
    const heldRoutes: Route[] = [];
    let isHolding = true;
    await this.interceptRequests(pattern, async route => {
      if (isHolding) {
        heldRoutes.push(route);
      } else {
        await route.fallback();
      }
    });
    return async () => {
      isHolding = false;
      await Promise.all(heldRoutes.map(route => route.fallback()));
    };
  }

  /** Answers matching requests with status 500. */
  failRequests(pattern: RequestPattern): Promise<Restore> {
    return this.interceptRequests(pattern, route =>
      route.fulfill({ status: 500, json: { code: 'internal', message: 'injected failure' } }),
    );
  }

  async interceptRequests(
    pattern: RequestPattern,
    handleRoute: (route: Route) => Promise<void>,
  ): Promise<Restore> {
    let isActive = true;
    await this.page.route(`**${API_PATH}/**`, route =>
      isActive && matchesPattern(route.request(), pattern) ? handleRoute(route) : route.fallback(),
    );
    // `unroute` would also continue the requests that `handleRoute` is still delaying.
    return async () => {
      isActive = false;
    };
  }

  private readonly serveOffline = async (route: Route): Promise<void> => {
    const url = route.request().url();
    if (!this.isOffline) {
      await route.fallback();
    } else if (url.startsWith(`${this.previewUrl}${API_PATH}/`) && !this.loadedImageUrls.has(url)) {
      await route.abort('internetdisconnected');
    } else {
      await route.fulfill({ response: await route.fetch() });
    }
  };

  private async writeStorage(key: string, value: string): Promise<void> {
    if (!this.page.url().startsWith(this.previewUrl)) {
      // localStorage needs a document of the preview's origin. This one does not start the app.
      await this.page.goto(`${this.previewUrl}/icon.svg`);
    }
    await this.page.evaluate(item => localStorage.setItem(item.key, item.value), { key, value });
  }
}

function matchesPattern(request: Request, pattern: RequestPattern): boolean {
  const requestPath = new URL(request.url()).pathname.slice(API_PATH.length);
  const expression = new RegExp(`^(\\w+ )?${pattern.replaceAll('*', '.*')}$`);
  return expression.test(`${request.method()} ${requestPath}`);
}
