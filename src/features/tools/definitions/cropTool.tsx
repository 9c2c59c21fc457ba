import Crop from "lucide-react-native/icons/crop";
import Expand from "lucide-react-native/icons/expand";
import Shrink from "lucide-react-native/icons/shrink";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { PageStepper } from "@/components/documents/PageStepper";
import { FittedPage } from "@/components/tools/FittedPage";
import { RowCard } from "@/components/ui/Card";
import { ToggleRow } from "@/components/ui/MenuRow";
import { RoundButton } from "@/components/ui/RoundButton";
import type { Rect } from "@/domain/geometry";
import { cropPages } from "@/services/tools/cropPages";
import { useServices } from "@/stores/ServicesContext";
import { RADIUS, SPACING } from "@/theme/metrics";
import { defineStyles, useThemedStyles } from "@/theme/themedStyles";
import { CropAreaEditor } from "../components/CropAreaEditor";
import { OptionsContent } from "../components/OptionsContent";
import { ToolForm } from "../components/ToolForm";
import { insetArea, isWholePage } from "../cropArea";
import { formatResultTitle } from "../formatResultTitle";
import type { ToolDefinition, ToolOptionsProps } from "../ToolDefinition";

const WHOLE_PAGE = { x: 0, y: 0, w: 1, h: 1 };
/** A share of the page's side. */
const INSET_STEP = 0.025;

function CropOptions({ tool, document, pages }: ToolOptionsProps): ReactNode {
	const { t } = useTranslation();
	const styles = useThemedStyles(themedStyles);
	const services = useServices();
	const [pageIndex, setPageIndex] = useState(0);
	const [pageAreas, setPageAreas] = useState(pages.map(() => WHOLE_PAGE));
	const [appliesToAll, setAppliesToAll] = useState(true);
	const [sharedArea, setSharedArea] = useState(WHOLE_PAGE);
	const [keepsHiddenContent, setKeepsHiddenContent] = useState(false);
	const currentAreas = appliesToAll ? pages.map(() => sharedArea) : pageAreas;
	const area = currentAreas[pageIndex];
	const areas = currentAreas.map((pageArea) => (isWholePage(pageArea) ? null : pageArea));
	const count = areas.filter(Boolean).length;
	const title = formatResultTitle(t, "organizeTools.crop.documentTitle", { title: document.title });

	function changeArea(newArea: Rect): void {
		if (appliesToAll) setSharedArea(newArea);
		else setPageAreas(pageAreas.map((pageArea, index) => (index === pageIndex ? newArea : pageArea)));
	}

	/** The page in view keeps its area in both directions. */
	function changeScope(isAll: boolean): void {
		setAppliesToAll(isAll);
		setSharedArea(area);
		setPageAreas(pageAreas.map((pageArea, index) => (index === pageIndex ? area : pageArea)));
	}

	return (
		<ToolForm
			tool={tool}
			documents={[document]}
			actionLabel={t("organizeTools.crop.action", { count })}
			isValid={count > 0}
			progressUnit="page"
			runTool={(context) => cropPages(services, { documentId: document.id, title, areas, keepsHiddenContent }, context)}
			result={{
				heading: { key: "organizeTools.crop.done", values: { count } },
				notices: keepsHiddenContent ? [{ key: "organizeTools.crop.hiddenContent", tone: "warning" }] : [],
			}}
		>
			<OptionsContent>
				<View style={styles.stage}>
					<View style={styles.page}>
						<FittedPage
							page={pages[pageIndex]}
							resolution="full"
							renderOverlay={(displaySize) => (
								<CropAreaEditor area={area} displaySize={displaySize} onChange={changeArea} />
							)}
						/>
					</View>
					<View style={styles.buttons}>
						<RoundButton
							variant="plain"
							icon={Shrink}
							label={t("organizeTools.crop.shrink")}
							onPress={() => changeArea(insetArea(area, INSET_STEP))}
						/>
						<PageStepper pages={pages} pageIndex={pageIndex} onPageIndexChange={setPageIndex} />
						<RoundButton
							variant="plain"
							icon={Expand}
							label={t("organizeTools.crop.expand")}
							isDisabled={isWholePage(area)}
							onPress={() => changeArea(insetArea(area, -INSET_STEP))}
						/>
					</View>
				</View>
				<RowCard>
					{pages.length > 1 && (
						<ToggleRow label={t("organizeTools.crop.allPages")} isOn={appliesToAll} onChange={changeScope} />
					)}
					<ToggleRow
						label={t("organizeTools.crop.hideOnly")}
						description={t(
							keepsHiddenContent ? "organizeTools.crop.hiddenContent" : "organizeTools.crop.removedContent",
						)}
						isOn={keepsHiddenContent}
						onChange={setKeepsHiddenContent}
					/>
				</RowCard>
			</OptionsContent>
		</ToolForm>
	);
}

const themedStyles = defineStyles(({ colors }) => ({
	stage: { flexGrow: 1, minHeight: 320, borderRadius: RADIUS.card, backgroundColor: colors.recessedBackground },
	// The side margins keep the handles out of the system's back gesture area.
	page: { flex: 1, marginHorizontal: SPACING.xxxl, marginVertical: SPACING.xxl },
	buttons: { flexDirection: "row", justifyContent: "space-between", paddingHorizontal: SPACING.xs },
}));

export const cropTool: ToolDefinition = {
	id: "crop",
	messageKey: "organizeTools.crop",
	icon: Crop,
	group: "organize",
	position: 8,
	kind: "options",
	Options: CropOptions,
};
