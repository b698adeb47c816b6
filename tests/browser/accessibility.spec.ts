import axe from 'axe-core';
import { DESKTOP, expect, PHONE, test } from './support/fixtures';
import { tour } from './support/tour';

const SMALL_PHONE = { ...PHONE, viewport: { width: 360, height: 640 } };

for (const [name, language, options] of [
  ['a small phone, dark and in Arabic', 'ar', { ...SMALL_PHONE, colorScheme: 'dark' }],
  ['a wide window, light and in English', 'en', { ...DESKTOP, hasTouch: true }],
] as const) {
  test(`axe finds nothing serious on any screen of ${name}`, async ({ server, openDevice }) => {
    test.slow();
    const app = await openDevice({ ...options, locale: language, reducedMotion: 'reduce' });
    await app.page.addInitScript(axe.source);
    const faults: string[] = [];

    await tour(app, { server, language }, async (screen) => {
      const { violations } = await app.page.evaluate<axe.AxeResults>(
        `axe.run({ resultTypes: ['violations'], preload: false })`,
      );
      for (const { id, impact, nodes } of violations) {
        if (impact === 'serious' || impact === 'critical')
          faults.push(
            `${screen}: ${id} at ${nodes[0]?.html.replace(/ (class|style)="[^"]*"/g, '')}`,
          );
      }
    });

    expect(faults).toEqual([]);
  });
}
