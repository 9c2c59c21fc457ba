import type { NativeStackNavigationProp } from "@react-navigation/native-stack";
import type { StackParams } from "@/components/navigation/routes";
import type { DocumentRecord } from "@/domain/document";
import type { ScanDraft } from "@/domain/scan/ScanDraft";

/** Leaves Review for the screen that follows a save. documents are those that draft produced, in page order. */
export function openSavedScan(
	navigation: NativeStackNavigationProp<StackParams>,
	draft: ScanDraft,
	documents: readonly DocumentRecord[],
): void {
	const documentId = documents[0].id;
	if (draft.editedDocumentId) {
		navigation.popTo("Document", { documentId });
		return;
	}
	navigation.popTo("Tabs", { screen: "Library" });
	if (documents[0].extractionPath) navigation.navigate("Extraction", { documentIds: documents.map(({ id }) => id) });
	else navigation.navigate("Document", { documentId });
}
