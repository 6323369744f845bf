import { launchApp } from "@/testing/launchApp";
import { numbered } from "@/testing/requests";

const rowsOf = (app) => app.texts("list-row");

async function newList(app, name, text) {
  await app.tap("lists-new");
  await app.fill({ "list-name": name, "list-text": text });
  await app.tap("list-save");
}

function pick(name, text) {
  globalThis.phone.files.set("file:///cache/copy", text);
  globalThis.phone.picked = [{ name, uri: "file:///cache/copy" }];
}

test("lists are made, renamed, edited and deleted", async () => {
  const app = await launchApp();
  await app.tap("open-settings", "settings-lists");
  expect(app.getByText("No saved lists")).toBeTruthy();
  await newList(app, "Class A", "Ana, Bo");
  await app.tap("list-edit", "name-chip-remove");
  await app.fill({ "list-name": "Class B" });
  await app.tap("list-save");
  expect(rowsOf(app)).toEqual(["Class B1 name"]);
  await app.tap(
    "list-edit",
    "name-chip-remove",
    "list-discard",
    "confirm",
    "list-delete",
    "cancel",
  );
  expect(rowsOf(app)).toEqual(["Class B1 name"]);
  await app.tap("list-delete", "confirm");
  expect(rowsOf(app)).toEqual([]);
});

test("neither leaving the editor nor a kill loses anything typed", async () => {
  let app = await launchApp();
  await app.tap("open-settings", "settings-lists", "lists-new");
  await app.fill({ "list-text": "Ana, Bo", "list-single": "Cy" });
  await app.tap("go-back");
  expect(rowsOf(app)).toEqual(["Untitled list3 names"]);

  await app.tap("list-edit");
  await app.fill({ "list-text": "Di" });
  app = await launchApp();
  await app.tap("open-settings", "settings-lists", "lists-resume", "list-save");
  expect(rowsOf(app)).toEqual(["Untitled list4 names"]);
});

test("each list keeps its own urn, and a chip's deletion leaves the list alone", async () => {
  const app = await launchApp();
  const load = async (name) => {
    await app.tap("tab-names", "names-load-list");
    await app.tapText(name);
  };
  await app.tap("tab-names");
  await app.fill({ "names-text": "A1, A2" });
  await app.toggle("names-urn");
  const first = await app.draw("names-draw");
  await app.tap("go-back", "names-save-list");
  await app.fill({ "dialog-text": "Class A" });
  await app.tap("confirm", "names-load-list");
  await newList(app, "Class B", "B1, B2, B3");

  await load("Class B");
  await app.draw("names-draw");
  await load("Class A");
  expect([...first, ...(await app.draw("names-draw"))].sort()).toEqual(["A1", "A2"]);
  await app.tap("go-back", "name-chip-remove", "names-load-list");
  expect(rowsOf(app)).toEqual(["Class A2 names", "Class B3 names"]);
});

test("loading a list asks before it replaces unsaved names, and the form follows edits to it", async () => {
  const app = await launchApp();
  await app.tap("tab-teams");
  await app.fill({ "teams-text": "Unsaved" });
  await app.tap("teams-load-list");
  await newList(app, "Squad", "Ana, Bo");
  await app.tap("list-row", "cancel", "go-back");
  expect(app.texts("name-chip")).toEqual(["Unsaved"]);
  await app.tap("teams-load-list", "list-row", "confirm", "teams-load-list", "list-edit");
  await app.fill({ "list-text": "Cy" });
  await app.tap("list-save", "go-back");
  expect(app.texts("name-chip")).toEqual(["Ana", "Bo", "Cy"]);
});

test("import offers the unlock and carries on, and deletes its copy of the file", async () => {
  const app = await launchApp();
  pick("Spring raffle.csv", "Name,Email\nAna,a@example.org\nBo,b@example.org");
  await app.tap("open-settings", "settings-lists", "lists-import", "confirm");
  expect(app.text("import-preview")).toBe("AnaBo");
  await app.tap("confirm");
  expect([rowsOf(app), globalThis.phone.files.size]).toEqual([["Spring raffle2 names"], 0]);

  globalThis.phone.picked = null;
  await app.tap("lists-import");
  expect(app.has("error")).toBe(false);
  pick("blank.txt", "\n , \n");
  await app.tap("lists-import");
  expect([app.text("error"), rowsOf(app).length]).toEqual(["There are no names in the file.", 1]);
});

describe("sharing", () => {
  test("short text goes to the share sheet, and very long text as a file", async () => {
    const app = await launchApp();
    const share = jest.spyOn(require("react-native").Share, "share").mockResolvedValue({});
    const [value] = await app.draw("numbers-draw");
    await app.tap("result-share-text");
    expect(share.mock.calls[0][0].message).toContain(`1. ${value}`);

    await app.tap("tab-names");
    await app.fill({ "names-text": numbered(5000).join(), "names-count": 5000 });
    await app.tap("names-draw", "result-show-all", "result-share-text");
    const [uri] = globalThis.phone.shareFile.mock.calls[0];
    expect([share.mock.calls.length, uri]).toEqual([1, "file:///cache/outgoing/raffle-draw-2.txt"]);
    expect(globalThis.phone.files.get(uri)).toContain("\n5000. Person");
  });

  test("the image is 1080 pixels wide, and a share that never settles blocks nothing", async () => {
    const { capture, shareFile } = globalThis.phone;
    shareFile.mockReturnValue(new Promise(() => {}));
    const app = await launchApp();
    const { PixelRatio, Platform } = require("react-native");
    await app.draw("numbers-draw");
    await app.tap("result-share-image", "confirm");
    await app.fire("share-capture", "layout", {});
    await app.wait(300);
    expect(capture.mock.calls[0][0].width * (Platform.OS === "ios" ? PixelRatio.get() : 1)).toBe(
      1080,
    );
    expect(shareFile.mock.calls[0][0]).toBe("file:///cache/outgoing/raffle-draw-1.png");
    expect([app.has("share-card"), app.has("result-again")]).toEqual([false, true]);
  });
});
