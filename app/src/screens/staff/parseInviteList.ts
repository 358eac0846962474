import {emailField} from '@staffroom/protocol';

export interface Invitee {
  email: string;
  displayName?: string;
}

/** A part of the list that cannot be invited, as it was typed, and why. */
export interface BadEntry {
  text: string;
  message: string;
}

interface Entry {
  address: string;
  name?: string;
  text: string;
}

const CELL = /(?:"[^"]*"|[^,;\t،؛、])+/g;
const NAMED_ADDRESS = /([^<>]*)<([^<>]*)>/g;
const LIST_MARK = /^\s*(?:[-*•]|\d+[.)])\s+/;
const HEADING = /^(?:work )?e-?mail(?: address(?:es)?)?:?$/i;

const unwrap = (text: string) => text.replace(/^[\s"'“‘(]+|[\s"'”’).]+$/g, '');
const hasAt = (text: string) => text.includes('@');
const wordsOf = (text: string) => text.split(/\s+/).filter(Boolean);

/** Tells "Ana Lima" from an address that has lost a part, such as "ana" or "Ana.company.com". */
const isName = (text: string) =>
  /^\p{L}/u.test(text) && !/@|\w\.\w\w|^\p{Ll}\S*$/u.test(text);

/** Directories write "Lima, Ana". */
const givenNameFirst = (name: string) =>
  name.replace(/^([^,]+),\s*([^,]+)$/, '$2 $1');

function entriesOfCell(cell: string): Entry[] {
  const named = [...cell.matchAll(NAMED_ADDRESS)];
  if (named.length > 0) {
    const rest = unwrap(cell.replace(NAMED_ADDRESS, ' '));
    return named
      .flatMap(([text, before = '', address = '']): Entry[] => {
        const name = unwrap(before);
        return hasAt(name) && name !== address
          ? [...entriesOfCell(name), {address, text: address}]
          : [
              {
                address,
                name: hasAt(name) ? '' : givenNameFirst(name),
                text: text.trim(),
              },
            ];
      })
      .concat(rest ? entriesOfCell(rest) : []);
  }
  const words = wordsOf(cell).filter(word => !/^(?:and|&)$/.test(word));
  const addresses = words.filter(hasAt);
  if (addresses.length > 1) {
    return words.map(word => ({address: word, text: word}));
  }
  // One word beside an address is more likely a stray space in it, as in "ana lima@company.com".
  const others = words.filter(word => !hasAt(word) && /\p{L}/u.test(word));
  const name = others.map(unwrap).join(' ');
  const [address] = addresses;
  return address && (words.length === 1 || others.length > 1)
    ? [{address, name, text: cell}]
    : [{address: cell, text: cell}];
}

/** A spreadsheet's row: one address, with a name in one or two columns and perhaps more besides. */
function entryOfRow(cells: string[], line: string): Entry | undefined {
  const [address, ...moreAddresses] = cells.filter(hasAt);
  if (!address || moreAddresses.length > 0 || /[<\s]/.test(address)) return;
  const others = cells.filter(cell => !hasAt(cell)).map(unwrap);
  if (!line.includes('\t') && !others.every(isName)) return;
  const [first = '', second = ''] = others.filter(cell =>
    /^\p{L}\D*$/u.test(cell),
  );
  const name = first.includes(' ')
    ? givenNameFirst(first)
    : `${first} ${second}`.trim();
  return {address, name, text: line.trim()};
}

function entriesOfLine(line: string): Entry[] {
  const cells = (line.replace(LIST_MARK, '').match(CELL) ?? [])
    .map(cell => cell.trim())
    .filter(cell => unwrap(cell) !== '');
  if (!hasAt(line) && cells.some(cell => HEADING.test(unwrap(cell)))) return [];
  const row = entryOfRow(cells, line);
  if (row) return [row];

  const entries: Entry[] = [];
  for (const entry of cells.flatMap(entriesOfCell)) {
    const previous = entries.at(-1);
    // Outlook leaves "Lima, Ana <ana@company.com>" unquoted, so the comma has cut the name in two.
    if (previous && isName(previous.text) && entry.name) {
      entries.pop();
      entry.name = `${entry.name} ${previous.text}`;
      entry.text = `${previous.text}, ${entry.text}`;
    }
    entries.push(entry);
  }
  return entries;
}

/** Reads addresses as they come out of mail programs, chats and spreadsheets. */
export function parseInviteList(pasted: string) {
  const people = new Map<string, Invitee>();
  const bad: BadEntry[] = [];
  const lines = pasted.normalize('NFKC').split(/[\r\n]+/);
  for (const {address, name, text} of lines.flatMap(entriesOfLine)) {
    const {data: email, error} = emailField.safeParse(unwrap(address));
    if (error) {
      bad.push({text, message: error.issues[0]?.message ?? error.message});
    } else if (!people.get(email)?.displayName) {
      people.set(email, name ? {email, displayName: name} : {email});
    }
  }
  return {people: [...people.values()], bad};
}
