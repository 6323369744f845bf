import { numbered } from "@/testing/requests";

import { namesInFile } from "./fileNames";
import { needsQuestion, surveyFile } from "./fileSurvey";
import { readFileText } from "./fileText";

const FOUR = ["Ana Ruiz", "Zoë Park", "李明", "Bo O'Neil"];
const rows = (line) => FOUR.map(line).join("\r\n");

async function imported(content, choice) {
  const bytes = Buffer.from(content);
  const text = await readFileText({ size: bytes.length, bytes: async () => bytes });
  const survey = surveyFile(text);
  return {
    asks: needsQuestion(survey),
    names: namesInFile(text, survey, { ...survey.suggestion, ...choice }).names,
  };
}

test.each([
  ["lines", `${FOUR.join("\n")}\n`],
  ["a byte-order mark and CRLF", `\uFEFF${FOUR.join("\r\n")}\r\n`],
  ["old Mac line ends", FOUR.join("\r")],
  ["one line of commas", FOUR.join(", ")],
  ["one line of semicolons", FOUR.join("; ")],
  ["blank rows and odd spaces", "\n  Ana\u00A0Ruiz \n\n\u200BZoë  Park\n李明\t\nBo O'Neil\n\n"],
  ["a code fence", `\`\`\`csv\n${rows(String)}\n\`\`\``],
  ["double spacing", FOUR.join("\n\n")],
  ["empty columns after", `${rows((name) => `${name},,`)}\r\n,,\r\n`],
  ["an empty column before", rows((name) => `;${name}`)],
  ["ragged commas", "Ana Ruiz, Zoë Park, 李明\nBo O'Neil\n"],
  ["every cell quoted", rows((name) => `"${name}"`)],
])("%s: saved at once", async (_, content) => {
  expect(await imported(content)).toEqual({ asks: false, names: FOUR });
});

test.each([
  ['"Ruiz, Ana"\n"Park, Zoë"\n', ["Ruiz, Ana", "Park, Zoë"]],
  ['"Bo" O\'Neil\nAna Ruiz\nZoë Park\n', ['"Bo" O\'Neil', "Ana Ruiz", "Zoë Park"]],
  ["Player 1\nPlayer 2\nPlayer 3", ["Player 1", "Player 2", "Player 3"]],
  ["Ana\nBo\nTeam Rocket\nGuest of Ana", ["Ana", "Bo", "Team Rocket", "Guest of Ana"]],
  ["Ticket 9\nTicket 10", ["Ticket 9", "Ticket 10"]],
  ["\n , \n", []],
])("%j: saved at once as %j", async (content, names) => {
  expect(await imported(content)).toEqual({ asks: false, names });
});

test.each([
  ["a heading", `Name\n${rows(String)}`],
  ["a quoted heading after blank lines", `\n\n"Participants"\n${rows(String)}`],
  ["a title and a heading", `Year 4\n\nFull name\n${rows(String)}`],
  ["a title with a year", `Summer fête 2027\n\n${rows(String)}`],
  ["a heading with a colon", `Coming on Friday:\n${rows(String)}`],
  ["names and addresses", `Name,Email\r\n${rows((name, at) => `${name},p${at}@example.org`)}\r\n`],
  ["addresses first, and no heading", rows((name, at) => `p${at}@example.org\t${name}`)],
  [
    "addresses from a mail program",
    FOUR.map((name, at) => `${name} <p${at}@example.org>`).join("; "),
  ],
  ["one address among names", `${rows(String)}\nzoe@example.org`],
  [
    "a title above a table",
    `Spring raffle;\n;\nTicket;Name\n${rows((name, at) => `${at + 1};${name}`)}\n`,
  ],
  ["Excel's separator line", `sep=;\nNr;Wer\n${rows((name, at) => `${at};${name}`)}`],
  ["a heading above empty cells", `Name,Email\n${rows((name) => `${name},`)}`],
  ["a heading above short rows", `Name,Notes\n${rows(String)}`],
  [
    "first and last names",
    "First name,Last name,Email\nAna,Ruiz,a@example.org\nZoë,Park,\n李明,,\nBo,O'Neil,",
  ],
  ["notes with line breaks", `Name,Notes\n${rows((name) => `${name},"Paid,\nin cash"`)}`],
  [
    "a heading that repeats",
    `Name,Age\n${rows((name, at) => `${at === 2 ? "Name,Age\n" : ""}${name},9`)}`,
  ],
])("%s: asks, and suggests only the names", async (_, content) => {
  expect(await imported(content)).toEqual({ asks: true, names: FOUR });
});

test("each answer to the question gives its own names", async () => {
  const names = async (choice) => (await imported("Ruiz, Ana\nPark, Zoë", choice)).names;
  expect(await names({ take: 1 })).toEqual(["Ana", "Zoë"]);
  expect(await names({ take: "rows" })).toEqual(["Ruiz Ana", "Park Zoë"]);
  expect(await names({ take: "cells" })).toEqual(["Ruiz", "Ana", "Park", "Zoë"]);
  expect(await names({ take: 0, dropsTop: true })).toEqual(["Park"]);
  expect((await imported("Guest\nAna", { dropsTop: false })).names).toEqual(["Guest", "Ana"]);
});

test.each(["Name", "Name,Email\n"])(
  "the heading of the empty sheet %j is not an entrant",
  async (content) => {
    expect(await imported(content)).toEqual({ asks: true, names: [] });
  },
);

test("a list of nothing but addresses asks, and keeps them", async () => {
  const addresses = ["a@example.org", "b@example.org"];
  expect(await imported(addresses.join("\n"))).toEqual({ asks: true, names: addresses });
});

test("an address far down a long file still raises the question", async () => {
  expect((await imported([...numbered(5000), "a@example.org"].join("\n"))).asks).toBe(true);
});

test.each([
  ["Windows-1252", Buffer.from("Zoë Park\r\nJosé Sá\r\n", "latin1"), "not UTF-8"],
  ["UTF-16", Buffer.from(`\uFEFF${rows(String)}`, "utf16le"), "not UTF-8"],
  ["a zip", Buffer.from("PK\x03\x04\x00\x00\x08\x00abc"), "not text"],
])("%s is refused with its cause and the remedy", async (_, bytes, cause) => {
  await expect(imported(bytes)).rejects.toThrow(
    new RegExp(`^Could not read file.*${cause}.*Save it as UTF-8 text`),
  );
});

test("a 50 MB file is refused without being read", async () => {
  const bytes = jest.fn();
  await expect(readFileText({ size: 50e6, bytes })).rejects.toThrow("over 10 MB");
  expect(bytes).not.toHaveBeenCalled();
});
