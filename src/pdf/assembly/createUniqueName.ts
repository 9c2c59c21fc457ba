/** Returns name, with the suffix "_2", "_3" and so on if usedNames has it. */
export function createUniqueName(name: string, usedNames: { has(name: string): boolean }): string {
	let uniqueName = name;
	for (let suffix = 2; usedNames.has(uniqueName); suffix++) uniqueName = `${name}_${suffix}`;
	return uniqueName;
}
