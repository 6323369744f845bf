import axe from "axe-core";
import { wcagContrast } from "culori";
import { PNG } from "pngjs";

const HIDE_INK =
  "*, ::placeholder { -webkit-text-fill-color: transparent !important; caret-color: transparent !important }";

/** Runs in the page: every run of text, icon and placeholder that can be seen, and where. */
function findInk() {
  const ink = [];
  const add = (element, box, style, text) => {
    if (element.closest("[inert], #announcements, script, style, noscript")) return;
    let { left, top, right, bottom } = box;
    let opacity = 1;
    for (let parent = element; parent; parent = parent.parentElement) {
      const { overflow, opacity: own } = getComputedStyle(parent);
      const edge = parent.getBoundingClientRect();
      opacity *= own;
      if (overflow === "visible") continue;
      [left, top] = [Math.max(left, edge.left), Math.max(top, edge.top)];
      [right, bottom] = [Math.min(right, edge.right), Math.min(bottom, edge.bottom)];
    }
    if (right - left < 4 || bottom - top < 4) return;
    element.dataset.measured = "";
    const isIcon = /material/i.test(style.fontFamily);
    ink.push({
      text: isIcon ? "an icon" : text,
      color: style.color,
      opacity,
      minimum: isIcon ? 3 : 4.5,
      left,
      top,
      right,
      bottom,
    });
  };

  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let node; (node = walker.nextNode());) {
    const range = document.createRange();
    range.selectNodeContents(node);
    const { parentElement: element, data } = node;
    if (data.trim())
      for (const box of range.getClientRects()) add(element, box, getComputedStyle(element), data);
  }
  for (const field of document.querySelectorAll("textarea, input:not([type=checkbox])")) {
    const { left, top, right, bottom } = field.getBoundingClientRect();
    const inside = { left: left + 14, top: top + 14, right: right - 20, bottom: bottom - 14 };
    const isHinting = !field.value && field.placeholder.trim();
    add(
      field,
      inside,
      getComputedStyle(field, isHinting ? "::placeholder" : null),
      field.value || field.placeholder,
    );
  }
  return ink;
}

/** The least ratio between some ink and any pixel that lies behind it. */
function worstRatio({ color, opacity, left, top, right, bottom }, { data, width }) {
  const [red, green, blue, alpha = 1] = color.match(/[\d.]+/g).map(Number);
  const grounds = new Set();
  // A line box is taller than its glyphs, and its corners can pass a rounded edge.
  const [insetX, insetY] = [Math.min((right - left) / 5, 3), (bottom - top) / 5];
  for (let y = Math.ceil(top + insetY); y < Math.floor(bottom - insetY); y++) {
    for (let x = Math.ceil(left + insetX); x < Math.floor(right - insetX); x++)
      grounds.add(data.readUInt32BE(4 * (y * width + x)));
  }
  const rgb = ([r, g, b]) => ({ mode: "rgb", r: r / 255, g: g / 255, b: b / 255 });
  const cover = alpha * opacity;
  return Math.min(
    ...[...grounds].map((pixel) => {
      const ground = [pixel >>> 24, (pixel >>> 16) & 255, (pixel >>> 8) & 255];
      return wcagContrast(
        rgb([red, green, blue].map((level, at) => level * cover + ground[at] * (1 - cover))),
        rgb(ground),
      );
    }),
  );
}

/**
 * What is wrong with the page as it is rendered. axe-core judges what it can. Whatever it leaves
 * undecided, and the icons and placeholders that it passes over, are measured from pixels.
 */
export async function audit(page, rules) {
  if (await page.evaluate("typeof axe === 'undefined'")) await page.evaluate(axe.source);
  const ink = await page.evaluate(findInk);
  const backdrop = PNG.sync.read(
    await page.screenshot({ style: `${HIDE_INK} * { text-decoration: none !important }` }),
  );
  const faint = ink
    .map((each) => ({ ...each, ratio: worstRatio(each, backdrop) }))
    .filter(({ ratio, minimum }) => ratio < minimum)
    .map(({ text, ratio }) => `pixels: ${text} at ${ratio.toFixed(2)}:1`);

  const found = await page.evaluate(async (runOnly) => {
    const { violations, incomplete } = await window.axe.run({
      runOnly,
      elementRef: true,
      resultTypes: ["violations", "incomplete"],
    });
    const undecided = incomplete
      .filter(({ id }) => id === "color-contrast")
      .flatMap(({ nodes }) => nodes);
    const isOnScreen = ({ element }) => {
      const { left, top, width, height } = element.getBoundingClientRect();
      return element.contains(document.elementFromPoint(left + width / 2, top + height / 2));
    };
    return [
      ...violations
        .filter(({ impact }) => ["serious", "critical"].includes(impact))
        .flatMap(({ id, nodes }) => nodes.map(({ html }) => `axe ${id}: ${html}`)),
      ...undecided
        .filter((node) => isOnScreen(node) && !("measured" in node.element.dataset))
        .map(({ html }) => `unmeasured: ${html}`),
    ];
  }, rules);
  return [...found, ...faint];
}
