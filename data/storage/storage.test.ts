import { sliceOf, toBlocks } from "@/core/blocks";
import { launchData } from "@/testing/launchData";
import { names, numbered, numbers } from "@/testing/requests";

import { INITIAL_DRAFTS } from "../drafts";
import { DEFAULT_SETTINGS } from "../settings";
import { DAMAGED } from "./damage";

const blockKeys = (app) =>
  [...app.store.disk.keys()].filter((key) => key.startsWith("raffle:block:"));
const listOf = (id, items) => ({
  id,
  name: `List ${id}`,
  items: toBlocks(items),
  updatedAt: "2027-01-01T00:00:00.000Z",
});

describe("size", () => {
  test("100 draws from one list store it once, across relaunches", async () => {
    const people = numbered(20_000);
    let app = await launchData();
    await app.db.run(({ lists }) => lists.save(listOf("a", people)));
    const listSize = app.store.size();
    for (let round = 0; round < 2; round++, app = await app.relaunch()) {
      const request = names(people, { urn: true, listId: "a" });
      for (let draw = 0; draw < 50; draw++) await app.draw(request);
    }
    expect(app.store.size()).toBeLessThan(1.25 * listSize);
  });

  test("the longest list, drawn whole from an urn, makes no value that Android cannot read", async () => {
    const app = await launchData();
    const people = numbered(20_000, "李".repeat(194));
    await app.draw(names(people, { count: 20_000, urn: true }));
    expect(
      Math.max(...[...app.store.disk.values()].map((value) => Buffer.byteLength(value))),
    ).toBeLessThan(2_000_000);
    const [draw] = await (await app.relaunch()).history();
    expect(new Set(sliceOf(draw.result)).size).toBe(20_000);
  });

  test("a value too long to read back is refused, and the old one stays", async () => {
    const app = await launchData();
    const save = (excluded) =>
      app.db.run(({ drafts }) => drafts.numbers.save({ ...INITIAL_DRAFTS.numbers, excluded }));
    await save("7");
    await expect(save("1".repeat(700_000))).rejects.toThrow("too long");
    expect((await app.db.run(({ drafts }) => drafts.numbers.load())).excluded).toBe("7");
  });

  test("opening History and drawing read as many keys after 500 draws as after 30", async () => {
    async function keysReadAfter(draws) {
      const earlier = await launchData();
      for (let draw = 0; draw < draws; draw++) await earlier.draw(numbers());
      const app = await earlier.relaunch();
      await app.db.run((repos) => repos.draws.page(20));
      await app.draw(numbers());
      return app.store.keysRead;
    }
    expect(await keysReadAfter(500)).toBe(await keysReadAfter(30));
  });
});

describe("the sweep", () => {
  test("frees what nothing uses, and a later edit to a list never changes an old draw", async () => {
    const app = await launchData();
    await app.db.run(({ lists }) => lists.save(listOf("a", ["Ana", "Bo"])));
    await app.draw(names(["Ana", "Bo"], { listId: "a" }));
    await app.db.run(({ lists }) => lists.save(listOf("a", ["Cy"])));
    await app.db.sweep();
    expect(sliceOf((await (await app.relaunch()).history())[0].rules.entries)).toEqual([
      "Ana",
      "Bo",
    ]);
    await app.db.run(({ draws }) => draws.clear());
    await app.db.sweep();
    expect(blockKeys(app).map((key) => app.store.disk.get(key))).toEqual(['["Cy"]']);
  });

  test("spares a block that a draw takes up while it runs, and a swept one is written again", async () => {
    const app = await launchData();
    const request = names(numbered(600));
    for (const isDuring of [true, false]) {
      await app.draw(request);
      await app.db.run(({ draws }) => draws.clear());
      const sweeping = app.db.sweep();
      await (isDuring ? Promise.resolve() : sweeping);
      const draw = await app.draw(request);
      await sweeping;
      expect(await (await app.relaunch()).history()).toEqual([draw]);
    }
  });

  test("follows a long list's index, and frees only the block that an edit replaced", async () => {
    const app = await launchData();
    const edited = [...numbered(599), "Late"];
    for (const people of [numbered(600), edited])
      await app.db.run(({ lists }) => lists.save(listOf("a", people)));
    expect(blockKeys(app)).toHaveLength(4);
    await app.db.sweep();
    expect(blockKeys(app)).toHaveLength(3);
    expect(
      sliceOf((await (await app.relaunch()).db.run(({ lists }) => lists.load("a"))).items),
    ).toEqual(edited);
  });

  test("spares the blocks of a damaged record", async () => {
    const app = await launchData();
    await app.draw(names(["Ana", "Bo"]));
    app.store.disk.set("raffle:draw:1", app.store.disk.get("raffle:draw:1").slice(1));
    await app.db.sweep();
    expect(blockKeys(app)).toHaveLength(1);
  });
});

describe("damage", () => {
  test.each([
    ["its record", () => "raffle:list:c"],
    ["its names", (disk) => [...disk].find(([, value]) => value === '["c"]')[0]],
  ])("of five lists, one with damage to %s is reported and left alone", async (_, keyIn) => {
    const earlier = await launchData();
    for (const id of "abcde") await earlier.db.run(({ lists }) => lists.save(listOf(id, [id])));
    const { disk } = earlier.store;
    const key = keyIn(disk);
    disk.set(key, '["x"]');
    const app = await earlier.relaunch();
    const shelf = await app.db.run(({ lists }) => lists.loadAll());
    await app.db.run(({ lists }) => lists.save(listOf("f", ["f"])));
    await app.db.sweep();
    expect([shelf.lists.map(({ id }) => id), shelf.damagedIds]).toEqual([[..."abde"], ["c"]]);
    expect(disk.get(key)).toBe('["x"]');
  });

  test.each(["{", "", "[]", '{"kind":"number"}'])(
    "an urn stored as %j is never taken for a full one",
    async (text) => {
      const request = numbers({ urn: true });
      let app = await launchData(new Map([["raffle:urn:numbers", text]]));
      expect(await app.urn("numbers")).toBe(DAMAGED);
      await expect(app.draw(request)).rejects.toThrow("damaged");
      await app.db.run(({ urns }) => urns.reset("numbers"));
      await app.draw(request);
      app = await app.relaunch();
      expect(await app.draw(request)).toMatchObject({ call: 2 });
      expect(app.store.disk.get("raffle:urn:numbers")).toBe(text);
    },
  );

  test("deleting a list or its urn takes its damaged records too, and nothing with a like name", async () => {
    const stored = ["list:a", "list:a~1", "list:ab", "urn:list:a", "urn:list:a~1", "urn:list:ab"];
    const app = await launchData(new Map(stored.map((key) => [`raffle:${key}`, "{"])));
    await app.db.run(({ lists, urns }) => lists.remove("a").then(() => urns.remove("list:a")));
    expect([...app.store.disk.keys()]).toEqual([
      "raffle:list:ab",
      "raffle:urn:list:ab",
      "raffle:format",
    ]);
  });

  test("new settings go beside damaged ones", async () => {
    const app = await launchData(new Map([["raffle:settings", "{"]]));
    expect(await app.db.run(({ settings }) => settings.load())).toEqual(DEFAULT_SETTINGS);
    await app.db.run(({ settings }) => settings.save({ ...DEFAULT_SETTINGS, theme: "dark" }));
    expect(app.damaged).toEqual(["settings"]);
    expect(await (await app.relaunch()).db.run(({ settings }) => settings.load())).toMatchObject({
      theme: "dark",
    });
    expect(app.store.disk.get("raffle:settings")).toBe("{");
  });

  test.each([undefined, "{", '{"first":1,"next":1}'])(
    "with History's index as %j, no draw is lost or overwritten",
    async (text) => {
      const earlier = await launchData();
      const draws = [await earlier.draw(numbers()), await earlier.draw(numbers())];
      if (text) earlier.store.disk.set("raffle:history", text);
      else earlier.store.disk.delete("raffle:history");
      const app = await earlier.relaunch();
      draws.push(await app.draw(numbers()));
      expect(await (await app.relaunch()).history()).toEqual(draws);
    },
  );

  test("a failed read is an error, not an empty urn", async () => {
    const earlier = await launchData();
    await earlier.draw(numbers({ urn: true }));
    const app = await earlier.relaunch();
    jest.spyOn(app.store, "read").mockRejectedValueOnce(new Error("Busy"));
    await expect(app.draw(numbers({ urn: true }))).rejects.toThrow("Could not read");
    expect(await app.draw(numbers({ urn: true }))).toMatchObject({ call: 2 });
  });

  test("data from a newer release is not opened or touched", async () => {
    const stored = [
      ["raffle:format", '{"version":2}'],
      ["raffle:journal", '[["x",null]]'],
    ];
    const disk = new Map(stored);
    await expect(launchData(disk)).rejects.toThrow("newer");
    expect([...disk]).toEqual(stored);
  });
});
