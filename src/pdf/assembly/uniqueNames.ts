import { type PDFDict, PDFHexString } from "@cantoo/pdf-lib";
import { getText, setEntry } from "@/pdf/objects/entries";

/** Returns name, with the suffix "_2", "_3" and so on if usedNames has it. */
export function createUniqueName(name: string, usedNames: { has(name: string): boolean }): string {
	let uniqueName = name;
	for (let suffix = 2; usedNames.has(uniqueName); suffix++) uniqueName = `${name}_${suffix}`;
	return uniqueName;
}

/** Renames those of dictionaries whose text entry nameKey is in usedNames, and adds all their names to it. */
export function renameConflicts(dictionaries: readonly PDFDict[], nameKey: string, usedNames: Set<string>): void {
	const entries = dictionaries.map((dictionary) => ({ dictionary, name: getText(dictionary, nameKey) ?? "" }));
	const conflicts = entries.filter(({ name }) => name !== "" && usedNames.has(name));
	for (const { name } of entries) usedNames.add(name);
	const newNames = new Map<string, string>();
	for (const { dictionary, name } of conflicts) {
		const newName = newNames.get(name) ?? createUniqueName(name, usedNames);
		newNames.set(name, newName);
		usedNames.add(newName);
		setEntry(dictionary, nameKey, PDFHexString.fromText(newName));
	}
}
