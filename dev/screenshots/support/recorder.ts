import path from 'node:path';
import { expect, type CDPSession, type Page } from '@playwright/test';

import {
  MIN_TOUCH_TARGET,
  SPLIT_LAYOUT_MIN_WIDTH,
} from '../../../src/constants/theme';
import { listLayoutProblems } from './layoutProblems';
import type { Network } from './network';
import { OUTPUT_DIRECTORY } from './paths';
import { DEFAULT_VARIANT, listVariants, type Variant } from './variants';

type Step = () => Promise<unknown>;

const TOAST_ANIMATION_MS = 600;

/** Runs in the page. Resolves when the document has not changed for 120 ms. */
function waitUntilDocumentIsStable(): Promise<void> {
  return new Promise(resolve => {
    let timer = 0;
    const restartTimer = () => {
      window.clearTimeout(timer);
      timer = window.setTimeout(() => {
        observer.disconnect();
        document.fonts.ready.then(() => resolve());
      }, 120);
    };
    const observer = new MutationObserver(restartTimer);
    observer.observe(document.body, {
      subtree: true,
      childList: true,
      attributeFilter: ['class'],
    });
    requestAnimationFrame(restartTimer);
  });
}

function isSplit({ viewport }: Variant): boolean {
  return viewport.width >= SPLIT_LAYOUT_MIN_WIDTH;
}

/** Saves the page's current state as `<name>.<variant>.png`, once for each variant. */
export class Recorder {
  constructor(
    private readonly page: Page,
    private readonly session: CDPSession,
    private readonly network: Network,
  ) {}

  async captureScreen(name: string): Promise<void> {
    for (const variant of listVariants()) {
      await this.captureVariant(name, variant);
    }
    await this.applyVariant(DEFAULT_VARIANT);
  }

  /** For a state that a change of layout resets: `enter` and `leave` run once in each layout. */
  async captureState(name: string, enter: Step, leave: Step): Promise<void> {
    const layouts = [false, true]
      .map(value => listVariants().filter(item => isSplit(item) === value))
      .filter(variants => variants.length > 0);
    for (const variants of layouts) {
      await this.applyVariant(variants[0]!);
      await enter();
      for (const variant of variants) {
        await this.captureVariant(name, variant);
      }
      await this.applyVariant(variants[0]!);
      await leave();
    }
    await this.applyVariant(DEFAULT_VARIANT);
  }

  captureSheet(name: string, open: Step): Promise<void> {
    const sheet = this.page.getByRole('dialog');
    return this.captureState(
      name,
      async () => {
        await open();
        await expect(sheet).toBeVisible();
      },
      async () => {
        await sheet.getByRole('button', { name: 'Close', exact: true }).click();
        await expect(sheet).toBeHidden();
      },
    );
  }

  /** A toast expires, so `show` runs again for each variant. */
  async captureToast(name: string, show: Step): Promise<void> {
    for (const variant of listVariants()) {
      await this.applyVariant(variant);
      await show();
      await this.page.waitForTimeout(TOAST_ANIMATION_MS);
      await this.saveScreenshot(name, variant);
    }
    await this.applyVariant(DEFAULT_VARIANT);
  }

  /** For the administration site, whose pages scroll as a whole and have no font scale. */
  async captureWebPage(name: string): Promise<void> {
    const variants = listVariants().filter(variant =>
      /-(light|dark)$/.test(variant.name),
    );
    for (const variant of variants) {
      await this.page.setViewportSize(variant.viewport);
      await this.page.emulateMedia({ colorScheme: variant.colorScheme });
      await this.saveScreenshot(name, variant, { fullPage: true });
      const contentWidth = await this.page.evaluate(
        () => document.documentElement.scrollWidth,
      );
      expect
        .soft(contentWidth, `width of ${name}.${variant.name}`)
        .toBeLessThanOrEqual(variant.viewport.width);
    }
  }

  private async captureVariant(name: string, variant: Variant): Promise<void> {
    await this.applyVariant(variant);
    await this.saveScreenshot(name, variant);
    const problems = await this.page.evaluate(
      listLayoutProblems,
      MIN_TOUCH_TARGET,
    );
    expect.soft(problems, `problems of ${name}.${variant.name}`).toEqual([]);
  }

  private async applyVariant(variant: Variant): Promise<void> {
    const { viewport, insets, colorScheme, fontScale } = variant;
    await Promise.all([
      this.page.setViewportSize(viewport),
      this.page.emulateMedia({ colorScheme }),
      this.session.send('Emulation.setSafeAreaInsetsOverride', { insets }),
    ]);
    await this.page.evaluate(
      scale => window.deviceControls.setFontScale(scale),
      fontScale,
    );
    do {
      await this.page.evaluate(waitUntilDocumentIsStable);
    } while (!this.network.isIdle);
  }

  private async saveScreenshot(
    name: string,
    variant: Variant,
    options: { fullPage?: boolean } = {},
  ): Promise<void> {
    await this.page.screenshot({
      ...options,
      path: path.join(OUTPUT_DIRECTORY, `${name}.${variant.name}.png`),
    });
  }
}
