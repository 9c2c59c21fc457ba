import {
	PDFBool,
	PDFDict,
	type PDFDocument,
	PDFHexString,
	PDFName,
	type PDFObject,
	typedArrayFor,
} from "@cantoo/pdf-lib";
import type { YieldIfDue } from "@/lib/createTimeSlicer";
import { NAME_PATTERN } from "@/pdf/content/readContent";
import { getAcroForm, inheritFormDefaults } from "@/pdf/forms/fieldTree";
import { getDictionary, getElements, getEntry, getText, setEntry } from "@/pdf/objects/entries";
import { collectTreeNodes } from "@/pdf/objects/nameTrees";
import type { PageCopier } from "./PageCopier";
import { createUniqueName, renameConflicts } from "./uniqueNames";

/** Adds the default fonts of copier's form to fonts, and updates rootFields where a font has to be renamed. */
function copyDefaultFonts(
	copier: PageCopier,
	rootFields: readonly PDFDict[],
	fonts: Map<string, PDFObject | undefined>,
): void {
	const newNames = new Map<string, string>();
	for (const [name, font] of getDictionary(getDictionary(getAcroForm(copier.source), "DR"), "Font")?.entries() ?? []) {
		const newName = createUniqueName(name.decodeText(), fonts);
		fonts.set(newName, copier.copyValue(font));
		newNames.set(name.asString(), PDFName.of(newName).asString());
	}
	for (const field of collectTreeNodes(rootFields)) {
		const appearance = getText(field, "DA")?.replace(NAME_PATTERN, (name) => newNames.get(name) ?? name);
		if (appearance) setEntry(field, "DA", PDFHexString.fromBytes(typedArrayFor(appearance)));
	}
}

/** Builds one interactive form from the kept fields of every source. */
export async function copyForm(
	target: PDFDocument,
	copiers: readonly PageCopier[],
	yieldIfDue: YieldIfDue,
): Promise<void> {
	const { context, catalog } = target;
	const fieldRefs: PDFObject[] = [];
	const calculationOrder: PDFObject[] = [];
	const fonts = new Map<string, PDFObject | undefined>();
	const usedNames = new Set<string>();
	let defaultAppearance: PDFObject | undefined;
	let needsAppearances = false;
	for (const copier of copiers) {
		const sourceForm = getAcroForm(copier.source);
		const keptFields = copier.sourceIndex.rootFields.filter((field) => !copier.isOmitted(field));
		if (keptFields.length === 0) continue;
		const rootRefs = keptFields.map((field) => copier.copyIndirectObject(field));
		await copier.copyPendingObjects(yieldIfDue);
		const rootFields = rootRefs.map((ref) => context.lookup(ref, PDFDict));
		inheritFormDefaults(rootFields, (key) => copier.copyValue(getEntry(sourceForm, key)));
		// The fonts of the first form keep their names.
		if (fieldRefs.length === 0) defaultAppearance = copier.copyValue(getEntry(sourceForm, "DA"));
		// Fields with one name would share one value.
		renameConflicts(rootFields, "T", usedNames);
		copyDefaultFonts(copier, rootFields, fonts);
		fieldRefs.push(...rootRefs);
		calculationOrder.push(...copier.copyValues(getElements(sourceForm, "CO")));
		needsAppearances ||= getEntry(sourceForm, "NeedAppearances") === PDFBool.True;
	}
	if (fieldRefs.length === 0) return;
	const form = context.obj({
		Fields: fieldRefs,
		CO: calculationOrder,
		DA: defaultAppearance,
		DR: { Font: Object.fromEntries(fonts) },
		NeedAppearances: needsAppearances,
	});
	setEntry(catalog, "AcroForm", context.register(form));
}
