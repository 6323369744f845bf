// Whole uses of the app, as the people it is for would go through them.
import { numbered } from "./support/app.mjs";
import { expect, test } from "./support/test.mjs";

test("a raffle: 3,000 tickets, three prizes, an absent winner and a late sale", async ({ app }) => {
  await app.fill({ "numbers-max": "3,000", "numbers-count": 3, "numbers-pad": 4 });
  const winners = await app.draw("numbers-urn", "numbers-draw");
  await app.tap("go-back");
  await app.fill({ "numbers-count": 1 });
  winners.push(...(await app.draw("numbers-draw")));
  await app.tap("go-back");
  await app.fill({ "numbers-max": 3005 });
  winners.push(...(await app.draw("numbers-draw", "urn-keep-going")));
  expect(new Set(winners.filter((ticket) => /^\d{4}$/.test(ticket))).size).toBe(5);
  await app.tap("go-back");
  await expect(app.get("urn-remaining")).toHaveText("3,000 left");
});

test("bingo: 90 calls of one tap each, a restart midway, and a claim checked in History", async ({
  app,
  page,
}) => {
  test.setTimeout(300_000);
  await app.fill({ "numbers-max": 90 });
  await app.tap("numbers-urn");
  const calls = [];
  for (let call = 1; call <= 90; call++) {
    if (call === 46) await app.open();
    await app.tap(call === 1 || call === 46 ? "numbers-draw" : "result-again");
    await page.getByText(`Call ${call} ·`).waitFor();
    calls.push(await app.get("result-value").textContent());
  }
  expect(new Set(calls).size).toBe(90);
  await app.tap("result-again");
  await expect(app.get("error")).toContainText("All drawn");

  await app.tap("tab-history");
  const claim = app.get("history-row").filter({ hasText: "Call 14 ·" });
  await expect(async () => {
    await app.get("history-row").last().scrollIntoViewIfNeeded();
    await expect(claim).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [50], timeout: 60_000 });
  await claim.click();
  await expect(app.get("result-value")).toHaveText(calls[13]);
  await app.tap("go-back");
  await expect(claim).toBeInViewport();
});

test("a teacher moves between five classes, and each urn goes on where it was", async ({ app }) => {
  const classes = [..."ABCDE"];
  await app.tap("tab-names", "names-urn", "names-load-list");
  for (const name of classes) {
    await app.tap("lists-new");
    await app.fill({ "list-name": `Class ${name}`, "list-text": numbered(2, name).join("\n") });
    await app.tap("list-save");
  }
  const called = [];
  for (let week = 0; week < 2; week++) {
    await app.open();
    for (const name of classes) {
      await app.tap("tab-names", "names-load-list");
      await app
        .get("list-row")
        .filter({ hasText: `Class ${name}` })
        .click();
      called.push(...(await app.draw("names-draw")));
    }
  }
  expect(called.sort()).toEqual(classes.flatMap((name) => numbered(2, name)));
});
