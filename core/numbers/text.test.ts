import { sliceOf } from "../blocks";
import { padNumber, readExclusions, readWholeNumber } from "./text";

test.each([
  ["1,000", 1000],
  ["1 000", 1000],
  ["1\u202F000", 1000],
  ["1.000", 1000],
  [" 999,999,999 ", 999_999_999],
  ["007", 7],
  ["-12", -12],
  ["−12", -12],
  ["-0", 0],
  ["٤٢", 42],
  ["４２", 42],
])("%j is %d", (text, value) => {
  expect(readWholeNumber(text, "min")).toBe(value);
});

test.each(["2.5", "1e3", "12abc", "", " ", "-", "0x10", "1,00", "0.500", "1,000.000", "1000,000"])(
  "%j is refused",
  (text) => {
    expect(() => readWholeNumber(text, "max")).toThrow(expect.objectContaining({ field: "max" }));
  },
);

test("exclusions take any separator, and each number once", () => {
  expect(sliceOf(readExclusions("007, 12;40 -3\n7,, 99999999999"))).toEqual([7, 12, 40, -3]);
});

test.each(["2.5", "5-9", "x"])("the exclusion %j is refused by name", (token) => {
  expect(() => readExclusions(`1, ${token}, 3`)).toThrow(`“${token}” is not a whole number`);
});

test("20,000 exclusions are the most", () => {
  const upTo = (length) => Array.from({ length }, (_, at) => at).join(" ");
  expect(readExclusions(upTo(20_000))).toHaveLength(20_000);
  expect(() => readExclusions(upTo(20_001))).toThrow("at most 20,000");
  expect(() => readExclusions("1 ".repeat(5e6))).toThrow("at most 20,000");
});

test("padding goes after the sign and never cuts", () => {
  expect([padNumber(7, 3), padNumber(-7, 3), padNumber(12345, 3), padNumber(0, 0)]).toEqual([
    "007",
    "-007",
    "12345",
    "0",
  ]);
});
