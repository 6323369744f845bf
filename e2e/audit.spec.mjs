import { audit } from "./support/audit.mjs";
import { loadSource } from "../scripts/loadSource.mjs";
import { expect, test } from "./support/test.mjs";
import { takeTour } from "./support/tour.mjs";

const { ACCENT_KEYS } = loadSource("theme/accents.ts");

// Tall, so that what would scroll out of sight is audited too. Still, so that no fade is caught midway.
test.use({ viewport: { width: 360, height: 1200 }, contextOptions: { reducedMotion: "reduce" } });

async function findingsOfTour(app, check) {
  test.setTimeout(600_000);
  const findings = [];
  await takeTour(app, async (stop) => {
    let found = await check();
    // Paper shows a placeholder a moment after its field, so a finding has to last to count.
    if (found.length > 0) found = await app.page.waitForTimeout(1000).then(check);
    findings.push(...found.map((finding) => `${stop}: ${finding}`));
  });
  return findings;
}

for (const accent of ACCENT_KEYS) {
  for (const mode of ["light", "dark"]) {
    test(`contrast on every screen: ${accent}, ${mode}`, async ({ app, page }) => {
      await page.emulateMedia({ colorScheme: mode });
      await app.setting(`accent-${accent}`);
      expect(await findingsOfTour(app, () => audit(page, ["color-contrast"]))).toEqual([]);
    });
  }
}

test("the audit fails on planted colours, also where axe-core cannot judge", async ({
  app,
  page,
}) => {
  await page.addStyleTag({
    content: `
      [data-testid=numbers-draw-text] { color: #E0B030 !important }
      [data-testid=tab-names] { background-image: linear-gradient(90deg, #FFF8EA, #5F4A32) }
      ::placeholder { color: #CCCCCC !important }`,
  });
  await app.get("numbers-draw").waitFor();
  const findings = (await audit(page, ["color-contrast"])).join("\n");
  for (const planted of [
    /axe color-contrast: .*numbers-draw-text/,
    /pixels: Names/,
    /pixels: an icon/,
    /pixels: For example/,
  ]) {
    expect(findings).toMatch(planted);
  }
});

test.describe("on a small phone", () => {
  test.use({ viewport: { width: 360, height: 640 } });

  test("no screen has a serious finding, a small target or anything off its side", async ({
    app,
    page,
  }) => {
    const misfits = () =>
      [
        ...document.querySelectorAll(
          "[role=button], [role=radio], [role=tab], textarea, input:not([role=switch])",
        ),
      ]
        .filter((control) => {
          const { width, height, left, right } = control.getBoundingClientRect();
          return (
            width > 0 &&
            !control.closest("[inert]") &&
            (Math.min(width, height) < 43.5 || left < 0 || right > innerWidth)
          );
        })
        .map((control) => `misfit: ${control.dataset.testid ?? control.ariaLabel}`);
    const check = async () => [...(await audit(page)), ...(await page.evaluate(misfits))];
    expect(await findingsOfTour(app, check)).toEqual([]);
  });
});
