import FileText from "lucide-react-native/icons/file-text";
import Lock from "lucide-react-native/icons/lock";
import type { ReactNode } from "react";
import { View } from "react-native";
import { ThemedIcon } from "@/components/ui/ThemedIcon";
import type { DocumentRecord } from "@/domain/document";
import { RADIUS } from "@/theme/metrics";
import { defineStyles, useThemedStyles } from "@/theme/themedStyles";
import { StoredImage } from "./StoredImage";

/** Shows the first page from the document's metadata alone, so a list reads no pages file. */
export function DocumentThumbnail({ document }: { document: DocumentRecord }): ReactNode {
	const styles = useThemedStyles(themedStyles);
	return (
		<View style={styles.frame}>
			{document.thumbnailPath === null ? (
				<ThemedIcon icon={document.passwordProtected ? Lock : FileText} color="textSecondary" size="large" />
			) : (
				<StoredImage path={document.thumbnailPath} style={styles.image} />
			)}
		</View>
	);
}

const themedStyles = defineStyles(({ colors, isDark }) => ({
	frame: {
		width: 68,
		height: 80,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: RADIUS.small,
		backgroundColor: isDark ? colors.iconBackground : colors.recessedBackground,
	},
	image: { width: 56, height: 68 },
}));
