import { numbered } from "./app.mjs";

const CLASS = "Ana Ruiz, Zoë Park, 李明, Bo O'Neil, Sam, Priya Nair, ليلى حداد, Tomás, Ife, sam";
const TABLE =
  "Name,Email\nAna Ruiz,ana@example.org\nZoë Park,zoe@example.org\nBo O'Neil,bo@example.org";

const tap =
  (...ids) =>
  (app) =>
    app.tap(...ids);
const fill = (fields) => (app) => app.fill(fields);
const see = (id) => (app) => app.get(id).first().waitFor();
const answer = (text) => (app) => app.answer(text);
const importFile = (name, content) => (app) => app.importFile(name, content);
const reopen = (app) => app.open();
const escape = (app) => app.page.keyboard.press("Escape");
const press = (id) => async (app) => {
  await app.get(id).hover();
  await app.page.mouse.down();
};
const release = async ({ page }) => {
  await page.mouse.move(0, 0);
  await page.mouse.up();
};
const inPage = (script) => (app) => app.page.evaluate(script);

const holdReveals = inPage(() => {
  const start = window.setTimeout;
  window.setTimeout = (task, ms, ...rest) => (ms === 600 ? 0 : start(task, ms, ...rest));
});
const holdImage = inPage(() => void (HTMLCanvasElement.prototype.toBlob = () => {}));
const fillStorage = inPage(() => {
  Storage.prototype.setItem = () => {
    throw new DOMException("Full", "QuotaExceededError");
  };
});
const damageRecords = inPage(() => {
  for (const name of ["list:damaged", "draw:2", "urn:numbers", "draft:teams"])
    localStorage.setItem(`raffle:${name}`, "{");
});
const newerFormat = async ({ page }) => {
  await page.evaluate(() => (localStorage["raffle:format"] = '{"version":99}'));
  await page.reload();
};

const lockedOut = async ({ page }) => {
  await page.addInitScript(
    () => void navigator.locks.request("raffle-draw", () => new Promise(() => {})),
  );
  await page.reload();
};

/** Every screen, dialog, sheet, error and empty state: its name, then the steps from the one before. */
// prettier-ignore
const TOUR = [
  ["numbers", tap("tab-numbers")],
  ["main button pressed", press("numbers-draw")],
  ["option pressed", release, press("numbers-filter-none")],
  ["history empty", release, tap("tab-history")],
  ["settings", tap("open-settings")],
  ["lists empty", tap("settings-lists")],
  ["unlock offer", tap("lists-import")],
  ["names error", tap("cancel", "tab-names", "names-draw"), see("error")],
  ["numbers error", tap("tab-numbers", "numbers-urn", "numbers-filter-multiple"), fill({ "numbers-excluded": "10, 15", "numbers-count": 99 }), tap("numbers-draw"), see("error")],
  ["result revealing", holdReveals, fill({ "numbers-count": 18 }), tap("numbers-draw"), see("result-show-all")],
  ["result list", tap("result-show-all"), see("result-again")],
  ["rename", tap("result-rename"), fill({ "dialog-text": "" }), tap("confirm"), see("error")],
  ["share card", answer("Spring raffle"), holdImage, tap("result-share-image", "confirm"), see("share-card")],
  ["all drawn", escape, tap("go-back", "numbers-draw"), see("error")],
  ["reset question", tap("urn-reset")],
  ["pool changed", tap("cancel"), fill({ "numbers-max": 200, "numbers-count": 1 }), tap("numbers-draw"), see("urn-keep-going")],
  ["result single", tap("urn-keep-going"), see("result-again")],
  ["notice", tap("tab-history"), (app) => app.get("history-row").last().click(), tap("result-again"), see("notice")],
  ["names", (app) => app.get("notice").getByText("OK").click(), tap("tab-names", "names-urn"), fill({ "names-text": CLASS })],
  ["list saved", tap("names-save-list"), answer("Class 4B"), see("loaded-list")],
  ["teams", tap("tab-teams", "teams-load-list", "list-row"), fill({ "teams-value": 9 })],
  ["result teams", tap("teams-draw", "result-show-all"), see("result-again")],
  ["dice empty", tap("tab-dice", "dice-roll"), see("error")],
  ["dice sheet", tap("dice-pick", "dice-add-6", "dice-add-6", "dice-add-20")],
  ["dice rolled", tap("dice-pick-done", "dice-modifier-up", "dice-roll"), see("dice-total")],
  ["history", tap("tab-history")],
  ["clear question", tap("history-clear")],
  ["history detail", tap("cancel", "history-row"), see("history-rules")],
  ["import question", tap("tab-names", "names-load-list"), importFile("entries.csv", TABLE), see("import-question")],
  ["import error", tap("confirm"), importFile("photo.txt", "\0"), see("error")],
  ["lists with warning", importFile("Big raffle.txt", numbered(20_001).join("\n")), see("warning")],
  ["list editor", tap("list-edit"), see("list-name")],
  ["damaged urn", damageRecords, reopen, see("urn-reset")],
  ["damaged draw", tap("dismiss-faults", "tab-history"), see("warning")],
  ["storage full", fillStorage, tap("tab-dice", "dice-modifier-up", "dice-roll"), see("dismiss-faults")],
  ["launch failure", newerFormat, see("retry")],
  ["open in another tab", lockedOut, see("error")],
];

/** Walks the tour, and calls `visit` at each stop. */
export async function takeTour(app, visit) {
  for (const [name, ...steps] of TOUR) {
    for (const step of steps) await step(app);
    await visit(name);
  }
}
