import type { Language } from "../../src/domain/translation/languages";
import { createIndexes } from "../../src/lib/math";

/** German writes a day of the month with a full stop, as in "3. Oktober". */
const GERMAN_ORDINALS = createIndexes(31).map((index) => index + 1);

/** Words whose full stop does not end a sentence. */
const ABBREVIATIONS: Record<Language, string> = {
	vi: "TP Tp TX TT KP GS PGS TS ThS Th.S BS KS LS CN NXB Nxb Cty ĐT KT TM TL TUQ Ô tr St Mr Mrs Ms Dr No",
	en: "Mr Mrs Ms Dr Prof Sr Jr St Mt Co No Nos Art Sec Ch Fig Figs Eq Eqs Vol Ref Tel Dept Univ al approx vs cf pp e.g i.e Jan Feb Mar Apr Jun Jul Aug Sep Sept Oct Nov Dec",
	zh: "Mr Mrs Ms Dr No Co",
	ja: "Mr Mrs Ms Dr No Co",
	ko: "Mr Mrs Ms Dr No Co",
	fr: "MM Mme Mlle Dr Pr Me St Ste art Art av bd chap cf env ex fig Fig pp réf Réf tél Tél vol janv févr avr juil sept oct nov déc",
	es: "Sr Sra Srta Sres Dr Dra Dña Prof Lic Ing Ud Uds Av Avda art Art cap núm Núm pág págs tel Tel aprox ej EE fig Fig vol",
	de: `Hr Fr Dr Prof Dipl Ing St Str Nr Abs Abb Art Bd Kap Tel Mio Mrd bzw ca evtl ggf inkl zzgl vgl sog z.B d.h u.a ${GERMAN_ORDINALS.join(" ")}`,
};

/** Returns the sentence-splitting list in a language's download: one abbreviation per line. */
export function createAbbreviationFile(language: Language): Uint8Array {
	return new TextEncoder().encode(ABBREVIATIONS[language].replaceAll(" ", "\n"));
}
