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
import { RADIUS, TOUCH_TARGET_SIZE } from "@/theme/metrics";
import { useAppTheme } from "@/theme/ThemeProvider";
import { positionPage } from "../cropGeometry";

const LINE_HEIGHT_DP = 17;
const WRAPPED_TEXT_HEIGHT_DP = 36;

type FieldCropProps = { label: string; page: Page; box: Rect; canWrap: boolean };

/** The part of the page that a value was read from. Pressing it opens the whole page. */
export function FieldCrop({ label, page, box, canWrap }: FieldCropProps): ReactNode {
	const { t } = useTranslation();
	const { colors } = useAppTheme();
	const navigation = useAppNavigation();
	const [size, handleLayout] = useLayoutSize();
	const pageRect = size && positionPage(box, canWrap ? WRAPPED_TEXT_HEIGHT_DP : LINE_HEIGHT_DP, page.size, size);
	return (
		<Touchable
			aria-label={t("extraction.showOnPage", { label })}
			onLayout={handleLayout}
			onPress={() =>
				navigation.push("Document", { documentId: page.documentId, pageIndex: page.index, highlightRects: [box] })
			}
			pressedScale={0.985}
			style={[styles.window, { borderColor: colors.outline }]}
		>
			{pageRect && (
				<View style={[styles.page, { left: pageRect.x, top: pageRect.y, width: pageRect.w, height: pageRect.h }]}>
					<PageImage page={page} resolution="full" />
				</View>
			)}
		</Touchable>
	);
}

const styles = StyleSheet.create({
	window: {
		height: TOUCH_TARGET_SIZE,
		overflow: "hidden",
		borderRadius: RADIUS.small,
		borderWidth: 1,
		backgroundColor: PAPER_COLOR,
	},
	page: { position: "absolute", pointerEvents: "none" },
});
