import { PDFDict, type PDFDocument, type PDFObject } from "@cantoo/pdf-lib";
import type { YieldIfDue } from "@/lib/createTimeSlicer";
import { getDictionaries, getDictionary, getElements, getName, setEntry } from "@/pdf/objects/entries";
import type { PageCopier } from "./PageCopier";
import { renameConflicts } from "./uniqueNames";

/** Merges the optional content settings, without which hidden layers would show. The pages must be copied already. */
export async function copyLayers(
	target: PDFDocument,
	copiers: readonly PageCopier[],
	yieldIfDue: YieldIfDue,
): Promise<void> {
	const usedNames = new Set<string>();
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
		const layerRefs = copier.copyValues(sourceLayers);
		await copier.copyPendingObjects(yieldIfDue);
		// MuPDF hides only the first of two layers with one name.
		const copiedLayers = layerRefs.map((ref) => target.context.lookup(ref)).filter((layer) => layer instanceof PDFDict);
		renameConflicts(copiedLayers, "Name", usedNames);
		layers.push(...layerRefs);
		hiddenLayers.push(...copier.copyValues(sourceHiddenLayers));
		for (const [key, list] of Object.entries(lists)) list.push(...copier.copyValues(getElements(configuration, key)));
	}
	if (layers.length === 0) return;
	setEntry(target.catalog, "OCProperties", target.context.obj({ OCGs: layers, D: { ...lists, OFF: hiddenLayers } }));
}
