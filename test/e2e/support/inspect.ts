import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { typeScale } from '@/constants/tokens';
import type { Phone } from '../../../dev/driver/phone';
import { STRIP } from '../../../dev/driver/createPhone';

const SIZES = [
  { name: '320', width: 320, height: 640, textScale: 1 },
  { name: '320-large-text', width: 320, height: 640, textScale: 2 },
  { name: '390', width: 390, height: 844, textScale: 1 },
];

/** A browser has no system text size, so each style is scaled as far as a phone would scale it. */
function scaleText({ styles, textScale }) {
  window.plainRules ??= new Map();
  for (const rule of [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules])) {
    for (const [property, key] of [
      ['fontSize', 'size'],
      ['lineHeight', 'line'],
    ]) {
      if (rule.style?.length !== 1 || !rule.style[property]) continue;
      if (!window.plainRules.has(rule))
        window.plainRules.set(rule, parseFloat(rule.style[property]));
      const plain = window.plainRules.get(rule);
      const limit = styles.find((style) => style[key] === plain)?.maxScale ?? 1;
      rule.style[property] = `${plain * Math.min(textScale, limit)}px`;
    }
  }
}

function findLayoutFaults() {
  const isInApp = (element) =>
    element.checkVisibility() && !element.closest('aside, [aria-hidden=true]');
  const faults = (selector, kind, isFault) =>
    [...document.querySelectorAll(selector)]
      .filter((element) => isInApp(element) && isFault(element.getBoundingClientRect(), element))
      .map((element) => `${kind}: ${element.ariaLabel ?? element.textContent}`);
  const spansLines = (node, { 0: word, index }) => {
    const range = new Range();
    range.setStart(node, index);
    range.setEnd(node, index + word.length);
    return range.getClientRects().length > 1;
  };
  // An email address may be wider than the screen, and has nowhere better to break.
  const breaksWord = (_box, { childNodes }) =>
    [...childNodes]
      .filter((node) => node instanceof Text && !node.data.includes('@'))
      .some((node) => [...node.data.matchAll(/[\p{L}\d:']+/gu)].some((it) => spansLines(node, it)));
  const controls =
    'button, input, [role=switch], [role=radio], [role=checkbox], [role=tab], [role=link]';
  return [
    ...faults(
      `[dir=auto], ${controls}`,
      'off screen',
      (box) => box.left < -1 || box.right > innerWidth + 1,
    ),
    ...faults(controls, 'under 44 points', (box) => Math.min(box.width, box.height) < 43),
    ...faults('[dir=auto], [dir=auto] span', 'word split over lines', breaksWord),
  ];
}

/**
 * Checks what is on screen with axe, and its layout at each size.
 * With SCREENSHOTS set to a folder, it also saves a picture of each.
 */
export async function inspect(phone: Phone, name: string, scrollTo?: string | RegExp) {
  const { page } = phone;
  for (const { width, height, textScale, name: size } of SIZES) {
    await page.setViewportSize({ width, height: height + STRIP });
    await page.evaluate(scaleText, { styles: Object.values(typeScale), textScale });
    if (scrollTo)
      await phone
        .text(scrollTo)
        .last()
        .evaluate((it) => it.scrollIntoView({ block: 'center' }));
    await expect
      .configure({ soft: true })
      .poll(() => page.evaluate(findLayoutFaults), { message: `${name} at ${size}`, timeout: 3000 })
      .toEqual([]);
    if (!process.env.SCREENSHOTS) continue;
    const path = `${process.env.SCREENSHOTS}/${size}/${name}.png`;
    await page.screenshot({ path, clip: { x: 0, y: 0, width, height } });
  }
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const found = violations.map(
    ({ id, nodes }) => `${id}: ${nodes[0].failureSummary} ${nodes[0].html}`,
  );
  expect.soft(found, name).toEqual([]);
}
