// Draws the app's icon and its splash mark: a raffle ticket with a die's five pips.
import { chromium } from "@playwright/test";

import { launchOptions } from "./browser.mjs";

const pips = [
  [0, 0],
  [-1, -1],
  [1, -1],
  [-1, 1],
  [1, 1],
].map(([x, y]) => `<circle cx="${-60 + x * 88}" cy="${y * 88}" r="36"/>`);
const perforation = [-120, -60, 0, 60, 120].map((y) => `<circle cx="165" cy="${y}" r="11"/>`);

const ticket = (scale, ground) => `
  <body style="margin:0"><svg viewBox="-512 -512 1024 1024" style="display:block;background:${ground}">
    <mask id="holes">
      <rect x="-320" y="-205" width="640" height="410" rx="56" fill="white"/>
      <circle cx="165" cy="-205" r="44"/><circle cx="165" cy="205" r="44"/>${pips.join("")}${perforation.join("")}
    </mask>
    <g transform="rotate(-14) scale(${scale})"><rect x="-320" y="-205" width="640" height="410" fill="#F2CD5C" mask="url(#holes)"/></g>
  </svg></body>`;

const browser = await chromium.launch(launchOptions());
const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });
await page.setContent(ticket(1.1, "#060812"));
await page.screenshot({ path: "assets/icon.png" });
await page.setContent(ticket(0.8, "none"));
await page.screenshot({ path: "assets/mark.png", omitBackground: true });
await browser.close();
