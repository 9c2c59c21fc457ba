import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { PageImage } from "@/components/documents/PageImage";
import { useAppNavigation } from "@/components/navigation/routes";
import { Touchable } from "@/components/ui/Touchable";
import { useLayoutSize } from "@/components/ui/useLayoutSize";
import type { Page } from "@/domain/document";
import type { Rect } from "@/domain/geometry";
import { PAPER_COLOR } from "@/theme/colors";
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from "@/theme/metrics";
import { useAppTheme } from "@/theme/ThemeProvider";
import { layOutCrop } from "../cropGeometry";

/** Includes the margins. */
export const FIELD_CROP_HEIGHT = TOUCH_TARGET_SIZE + 2 * SPACING.xs;
const LINE_HEIGHT_DP = 17;
const WRAPPED_TEXT_HEIGHT_DP = 36;

type FieldCropProps = { label: string; page: Page; box: Rect; canWrap: boolean };

/** The part of the page that a value was read from. Pressing it opens the whole page. */
export function FieldCrop({ label, page, box, canWrap }: FieldCropProps): ReactNode {
	const { t } = useTranslation();
	const { colors } = useAppTheme();
	const navigation = useAppNavigation();
	const [size, handleLayout] = useLayoutSize();
	const layout = size && layOutCrop(box, canWrap ? WRAPPED_TEXT_HEIGHT_DP : LINE_HEIGHT_DP, page.size, size);
	return (
		<Touchable
			aria-label={t("extraction.showOnPage", { label })}
			onLayout={handleLayout}
			onPress={() =>
				navigation.push("Document", { documentId: page.documentId, pageIndex: page.index, highlightRects: [box] })
			}
			pressedScale={0.985}
			style={[styles.window, { boxShadow: `0 0 0 1px ${colors.outline}` }]}
		>
			{layout && (
				<>
					<View
						style={[
							styles.page,
							{ left: layout.pageRect.x, top: layout.pageRect.y, width: layout.pageRect.w, height: layout.pageRect.h },
						]}
					>
						<PageImage page={page} resolution="full" />
					</View>
					<View style={[styles.contextMask, { top: 0, height: layout.contextHeight }]} />
					<View style={[styles.contextMask, { bottom: 0, height: layout.contextHeight }]} />
				</>
			)}
		</Touchable>
	);
}

const styles = StyleSheet.create({
	window: {
		height: TOUCH_TARGET_SIZE,
		marginVertical: SPACING.xs,
		overflow: "hidden",
		borderRadius: RADIUS.small,
		backgroundColor: PAPER_COLOR,
	},
	contextMask: { position: "absolute", width: "100%", backgroundColor: PAPER_COLOR, opacity: 0.85 },
	page: { position: "absolute", pointerEvents: "none" },
});
