import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StoredImage } from "@/components/documents/StoredImage";
import { RoundButton } from "@/components/ui/RoundButton";
import { type SortableCell, SortableGrid } from "@/components/ui/SortableGrid";
import { useLayoutSize } from "@/components/ui/useLayoutSize";
import { layOutPhoto, type PhotoPageFormat } from "@/domain/conversion/layOutPhoto";
import type { Capture } from "@/domain/document";
import { fitSize } from "@/domain/geometry";
import { moveItem } from "@/lib/moveItem";
import { PAPER_COLOR } from "@/theme/colors";
import { defineStyles, useThemedStyles } from "@/theme/themedStyles";
import { getOrderCellHeight, PageOrderCell } from "./PageOrderCell";

function PhotoPage({ photo, pageFormat }: { photo: Capture; pageFormat: PhotoPageFormat }): ReactNode {
	const styles = useThemedStyles(themedStyles);
	const [bounds, handleLayout] = useLayoutSize();
	return (
		<View onLayout={handleLayout} style={styles.bounds}>
			{bounds && (
				<View style={[styles.paper, fitSize(layOutPhoto(photo.photoSize, pageFormat).pageSize, bounds)]}>
					<StoredImage path={photo.photoPath} style={styles.photo} />
				</View>
			)}
		</View>
	);
}

type PhotoOrderGridProps = {
	photos: readonly Capture[];
	pageFormat: PhotoPageFormat;
	onChange: (photos: Capture[]) => void;
};

/** Previews each photo on its page, and lets the user reorder and remove them. */
export function PhotoOrderGrid({ photos, pageFormat, onChange }: PhotoOrderGridProps): ReactNode {
	const { t } = useTranslation();
	const styles = useThemedStyles(themedStyles);

	function renderCell({ item: photo, index, ...buttons }: SortableCell<Capture>): ReactNode {
		return (
			<>
				<PageOrderCell pageNumber={index + 1} {...buttons}>
					<PhotoPage photo={photo} pageFormat={pageFormat} />
				</PageOrderCell>
				<View style={styles.removeButton}>
					<RoundButton
						icon={X}
						label={t("conversion.photos.remove", { pageNumber: index + 1 })}
						onPress={() => onChange(photos.filter(({ id }) => id !== photo.id))}
					/>
				</View>
			</>
		);
	}

	return (
		<SortableGrid
			items={photos}
			columnCount={2}
			getItemKey={(photo) => photo.id}
			getItemLabel={(_photo, index) => t("common.pageNumber", { pageNumber: index + 1 })}
			getCellHeight={getOrderCellHeight}
			renderCell={renderCell}
			onMove={(fromIndex, toIndex) => onChange(moveItem(photos, fromIndex, toIndex))}
		/>
	);
}

const themedStyles = defineStyles(({ shadows }) => ({
	bounds: { flex: 1, alignItems: "center", justifyContent: "center" },
	paper: { position: "absolute", backgroundColor: PAPER_COLOR, boxShadow: shadows.low },
	photo: { flex: 1 },
	removeButton: { position: "absolute", top: 0, right: 0 },
}));
