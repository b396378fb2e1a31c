/** Each entry is a word in full, then its short forms. A label uses the first short form. */
const entries = (list: string): string[][] => list.split(",").map((entry) => entry.trim().split(" "));

const DIRECTION_ENTRIES = entries(`NORTH N NO, SOUTH S SO, EAST E, WEST W, NORTHEAST NE, NORTHWEST NW, SOUTHEAST SE,
  SOUTHWEST SW`);

/** These are almost never part of a street's own name, so what follows one is a unit or a note. */
const MAIN_SUFFIX_ENTRIES = entries(`STREET ST STR, AVENUE AVE AV AVN AVENIDA, ROAD RD, DRIVE DR DRV, LANE LN,
  BOULEVARD BLVD BL BLV, COURT CT CRT, PLACE PL, WAY WAY WY, TERRACE TER TERR, CIRCLE CIR CIRC, PARKWAY PKWY PKY`);

const OTHER_SUFFIX_ENTRIES = entries(`HIGHWAY HWY HIWAY, LOOP LOOP LP, TRAIL TRL TR, ALLEY ALY, BEND BND, BYPASS BYP,
  CANYON CYN, CENTER CTR CENTRE, COMMONS CMNS, COVE CV, CREEK CRK, CRESCENT CRES, CROSSING XING, EXPRESSWAY EXPY,
  FREEWAY FWY, GLEN GLN, GREEN GRN, GROVE GRV, HEIGHTS HTS, HILL HL, HOLLOW HOLW, LANDING LNDG, MANOR MNR, PARK, PASS,
  PATH, PIKE, PLAZA PLZ, POINT PT, RIDGE RDG, ROW, RUN, SQUARE SQ, TRACE TRCE, TURNPIKE TPKE, VIEW VW, VISTA VIS, WALK`);

const NAME_ENTRIES = entries(`MOUNT MT, MOUNTAIN MTN, FORT FT, SPRINGS SPGS, JUNCTION JCT, LAKE LK, VALLEY VLY,
  VILLAGE VLG, MEADOWS MDWS, RANCH RNCH, FERRY FRY, JUNIOR JR, ROUTE RTE RT, COLORADO COLO`);

const fullWords = (list: string[][]): ReadonlySet<string> => new Set(list.map(([full = ""]) => full));

export const DIRECTIONS = fullWords(DIRECTION_ENTRIES);
export const MAIN_SUFFIXES = fullWords(MAIN_SUFFIX_ENTRIES);
export const SUFFIXES = fullWords([...MAIN_SUFFIX_ENTRIES, ...OTHER_SUFFIX_ENTRIES]);

const SPELLINGS = new Map(
  [...DIRECTION_ENTRIES, ...MAIN_SUFFIX_ENTRIES, ...OTHER_SUFFIX_ENTRIES, ...NAME_ENTRIES].flatMap(
    ([full = "", ...shorts]) => [full, ...shorts].map((word) => [word, { full, short: shorts[0] ?? full }] as const),
  ),
);

export const inFull = (word: string): string => SPELLINGS.get(word)?.full ?? word;
export const inShort = (word: string): string => SPELLINGS.get(word)?.short ?? word;

const numbered = (list: string, value: (index: number) => number) =>
  list.split(/\s+/).map((word, index) => [word, String(value(index))] as const);

export const TENS = new Map(numbered("TWENTY THIRTY FORTY FIFTY SIXTY SEVENTY EIGHTY NINETY", (index) => index + 2));

export const ORDINALS = new Map([
  ...numbered(
    `FIRST SECOND THIRD FOURTH FIFTH SIXTH SEVENTH EIGHTH NINTH TENTH ELEVENTH TWELFTH THIRTEENTH FOURTEENTH FIFTEENTH
    SIXTEENTH SEVENTEENTH EIGHTEENTH NINETEENTH`,
    (index) => index + 1,
  ),
  ...numbered("TWENTIETH THIRTIETH FORTIETH FIFTIETH SIXTIETH SEVENTIETH EIGHTIETH NINETIETH", (i) => (i + 2) * 10),
]);

export const UNIT_WORDS: ReadonlySet<string> = new Set(
  "# APT APARTMENT APTO DEPTO UNIT STE SUITE BLDG BUILDING FL FLOOR RM ROOM SPC SPACE LOT TRLR DEPT PMB".split(" "),
);
