import type { Page } from '@playwright/test';

/** Keeps every GL context that the page draws in, and counts the frames. Call it before `goto`. */
export async function watchGraphics(page: Page): Promise<void> {
  await page.addInitScript(`{
    window.graphics = { contexts: new Set(), frames: 0 };
    const { clear } = WebGL2RenderingContext.prototype;
    WebGL2RenderingContext.prototype.clear = function (mask) {
      graphics.contexts.add(this);
      graphics.frames++;
      clear.call(this, mask);
    };
  }`);
}

export function framesDrawn(page: Page): Promise<number> {
  return page.evaluate('graphics.frames');
}

export function liveContexts(page: Page): Promise<number> {
  return page.evaluate('[...graphics.contexts].filter((gl) => !gl.isContextLost()).length');
}
