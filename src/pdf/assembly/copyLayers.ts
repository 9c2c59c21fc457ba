import type { PDFDocument, PDFObject } from "@cantoo/pdf-lib";
import { getDictionaries, getDictionary, getElements, getName, setEntry } from "@/pdf/objects/entries";
import type { PageCopier } from "./PageCopier";

/** Merges the optional content settings, without which hidden layers would show. The pages must be copied already. */
export function copyLayers(target: PDFDocument, copiers: readonly PageCopier[]): void {
	const layers: PDFObject[] = [];
	const hiddenLayers: PDFObject[] = [];
	const lists: Record<string, PDFObject[]> = { Order: [], AS: [], RBGroups: [], Locked: [] };
	for (const copier of copiers) {
		const properties = getDictionary(copier.source.catalog, "OCProperties");
		if (!copier.isComplete) copier.omitUnusedDictionaries(getDictionaries(properties, "OCGs"));
		const configuration = getDictionary(properties, "D");
		const sourceLayers = getElements(properties, "OCGs");
		const visibleLayers = getElements(configuration, "ON");
		const sourceHiddenLayers =
			getName(configuration, "BaseState") === "OFF"
				? sourceLayers.filter((layer) => !visibleLayers.includes(layer))
				: getElements(configuration, "OFF");
		layers.push(...copier.copyValues(sourceLayers));
		hiddenLayers.push(...copier.copyValues(sourceHiddenLayers));
		for (const [key, list] of Object.entries(lists)) list.push(...copier.copyValues(getElements(configuration, key)));
	}
	if (layers.length === 0) return;
	setEntry(target.catalog, "OCProperties", target.context.obj({ OCGs: layers, D: { ...lists, OFF: hiddenLayers } }));
}
