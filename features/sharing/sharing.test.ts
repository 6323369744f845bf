import { makeDraw } from "@/core/draw";
import { dice, names, numbered, numbers, teams } from "@/testing/requests";
import { scriptedWords } from "@/testing/words";

import { cardContent } from "./cardContent";
import { fileStemOf, textOf } from "./shareText";

/** Words of zero leave everything in the order given. */
function drawOf(request, title = "Spring raffle") {
  const occasion = { id: "12", createdAt: "2027-03-01T20:15:00.000Z", title, session: null };
  return makeDraw(scriptedWords(Array(100).fill(0)), request, occasion).draw;
}

const afterDate = (request) => textOf(drawOf(request)).split("\n").slice(3).join("\n");

test("the text starts with the title, then the date and time with its zone", () => {
  const [title, date] = textOf(drawOf(numbers())).split("\n");
  const zone = new Intl.DateTimeFormat(undefined, { timeZoneName: "short" })
    .formatToParts(new Date("2027-03-01T20:15Z"))
    .at(-1).value;
  expect(title).toBe("Spring raffle");
  expect(date).toMatch(/2027.*\d[:.]\d\d/);
  expect(date).toContain(zone);
});

test("numbers: the rules, then the results in drawn order", () => {
  expect(
    afterDate(numbers({ filter: "even", excluded: [4, 5], count: 2, padWidth: 3, urn: true })),
  ).toBe(
    "Range: 1 to 10\nFilter: Even\nExcluded: 4\nPadding: 3 digits\nDrawn: 2 of 4 in the pool\nUrn: Call 1\n\n1. 002\n2. 006",
  );
});

test("names: the number of entrants, and only the winners' names", () => {
  expect(afterDate(names(["<b>x</b>", "=1+1", "Bo", "bo"], { count: 2 }))).toBe(
    "Entrants: 3\nDuplicates: Merged\nDrawn: 2 of 3 in the pool\n\n1. <b>x</b>\n2. =1+1",
  );
});

test("teams and dice", () => {
  expect(afterDate(teams([..."ABC"], "size", 2))).toBe(
    "People: 3\nSplit: Teams of at most 2\n\nTeam 1\n- A\n- C\nTeam 2\n- B",
  );
  expect(afterDate(dice({ 6: 2 }, 5))).toBe(
    "Dice: 2D6 + 5\n\nD6: 1\nD6: 1\nSum 2, modifier +5\nTotal 7",
  );
});

test("a title has no say in the file's name", () => {
  expect(fileStemOf(drawOf(numbers(), "../../x"))).toBe("raffle-draw-12");
});

test("a card holds all of two five-a-side teams", () => {
  const { rows } = cardContent(drawOf(teams(numbered(10), "teams", 2)));
  expect(rows.flatMap(({ text }) => text.split(", ")).sort()).toEqual(numbered(10).sort());
});

test("a card ends a long result with how many more there are", () => {
  expect(cardContent(drawOf(numbers({ max: 50, count: 50 }))).more).toBe("+42 more");
  const { rows, more } = cardContent(drawOf(teams(numbered(70), "teams", 7)));
  expect([rows[0].text, more]).toEqual(["Person 1, Person 8, Person 15 +7 more", "+2 more"]);
});
