import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { View } from "react-native";
import Animated from "react-native-reanimated";
import { FittedPage } from "@/components/tools/FittedPage";
import { ThemedIcon } from "@/components/ui/ThemedIcon";
import type { DocumentRecord } from "@/domain/document";
import { useLockedDocument, useStoredPages } from "@/stores/documentHooks";
import { FADE_IN } from "@/theme/animations";
import { RADIUS, SPACING } from "@/theme/metrics";
import { defineStyles, useThemedStyles } from "@/theme/themedStyles";

/** The first page of document with a success mark. */
export function ResultPreview({ document }: { document: DocumentRecord }): ReactNode {
	const styles = useThemedStyles(themedStyles);
	const { data: pages } = useStoredPages(document);
	// A locked thumbnail shows only a lock; the full resolution adds a message that does not fit.
	const isLocked = useLockedDocument([document.id]) !== undefined;
	return (
		<View style={styles.frame}>
			{pages && (
				<FittedPage
					page={pages[0]}
					resolution={isLocked ? "thumbnail" : "full"}
					renderOverlay={() => (
						<Animated.View entering={FADE_IN} style={styles.mark}>
							<ThemedIcon icon={Check} color="background" size="large" />
						</Animated.View>
					)}
				/>
			)}
		</View>
	);
}

const themedStyles = defineStyles(({ colors }) => ({
	frame: { flexGrow: 1, minHeight: 120, maxHeight: 240, marginHorizontal: SPACING.xxxl, marginVertical: SPACING.sm },
	mark: {
		position: "absolute",
		right: -SPACING.lg,
		bottom: -SPACING.md,
		padding: SPACING.sm,
		borderRadius: RADIUS.full,
		borderWidth: 4,
		borderColor: colors.background,
		backgroundColor: colors.success,
	},
}));
