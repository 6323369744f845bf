// What a cell looks like. A match only ever leads to a question, so a wrong guess costs one tap.

const NAME_WORDS =
  "names?|surname|participants?|entrants?|entries|attendees?|students?|pupils?|players?|people|" +
  "members?|guests?|nom|noms|prénom|nombres?|apellidos?|nomes?|namen?|vorname|nachname|naam|" +
  "teilnehmer|participantes?|имя|фио|姓名|名字|名前|氏名|이름|الاسم|שם";

const OTHER_WORDS =
  "e-?mail|tickets?|id|number|phone|date|timestamp|address|class|group|teams?|list|roster|" +
  "raffle|draw|giveaway|export|report|sheet|20\\d\\d";

function anyWord(words: string): RegExp {
  return new RegExp(
    `(?:^|[^\\p{L}])(?:first|last|full|user|nick)?(?:${words})(?:$|[^\\p{L}])`,
    "iu",
  );
}

const NAME_HEADING = anyWord(NAME_WORDS);
const OTHER_HEADING = anyWord(OTHER_WORDS);
const TITLE_PUNCTUATION = /^(#|\/\/|sep=)|[:：]$/;

/** An address, with the brackets that a mail program puts round it. */
const EMAIL = /[<(]?[^\s@<>(),;"]{1,64}@[^\s@<>(),;".]{1,63}\.[^\s@<>(),;"]{2,190}[>)]?/g;

export function hasEmail(cell: string): boolean {
  return cell.includes("@") && cell.search(EMAIL) >= 0;
}

export function withoutEmails(cell: string): string {
  return hasEmail(cell) ? cell.replace(EMAIL, "").replace(/ +/g, " ").trim() : cell;
}

/** An address, or a number, date or the like with no letter in it. */
export function isData(cell: string): boolean {
  return cell !== "" && (hasEmail(cell) || (/\d/.test(cell) && !/\p{L}/u.test(cell)));
}

export function isNameHeading(cell: string): boolean {
  return !isData(cell) && NAME_HEADING.test(cell);
}

export function isHeading(cell: string): boolean {
  return (
    isNameHeading(cell) ||
    TITLE_PUNCTUATION.test(cell) ||
    (!isData(cell) && OTHER_HEADING.test(cell))
  );
}
