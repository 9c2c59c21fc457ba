import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { LoadedDocument } from "@/components/documents/DocumentLoader";
import { NotesChip } from "@/components/documents/NotesChip";
import { BYTES_PER_MEGABYTE } from "@/domain/limits";
import { SPACING } from "@/theme/metrics";

/** Reading notes loads the whole PDF into memory. Those of a larger one are listed by the Note tool only. */
const MAX_SIZE_BYTES = 25 * BYTES_PER_MEGABYTE;

/** Floats over the top corner of its parent. A scan's own PDF never has notes, so it is not read. */
export function DocumentNotes({
	document,
	pages,
	onShowPage,
}: LoadedDocument & { onShowPage: (pageIndex: number) => void }): ReactNode {
	if (pages[0].imagePath !== null || document.sizeBytes > MAX_SIZE_BYTES) return null;
	return (
		<View style={styles.corner}>
			<NotesChip document={document} onShowPage={onShowPage} />
		</View>
	);
}

const styles = StyleSheet.create({ corner: { position: "absolute", top: 0, right: SPACING.lg } });
