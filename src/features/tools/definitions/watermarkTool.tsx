import Stamp from "lucide-react-native/icons/stamp";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SwatchPicker } from "@/components/signatures/SwatchPicker";
import { RowCard } from "@/components/ui/Card";
import { LabeledInput } from "@/components/ui/LabeledInput";
import { StaticRow } from "@/components/ui/MenuRow";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { layOutWatermark, type WatermarkOptions } from "@/domain/stamps/layOutWatermark";
import { watermarkDocument } from "@/services/tools/watermarkDocument";
import { useServices } from "@/stores/ServicesContext";
import { THEME_COLORS } from "@/theme/colors";
import { SPACING } from "@/theme/metrics";
import { NumberRow } from "../components/NumberRow";
import { OptionsContent } from "../components/OptionsContent";
import { PagePreview } from "../components/PagePreview";
import { ToolForm } from "../components/ToolForm";
import { formatResultTitle } from "../formatResultTitle";
import type { ToolDefinition, ToolOptionsProps } from "../ToolDefinition";

const LAYOUTS = ["diagonal", "horizontal", "tiled"] as const;
/** The light theme's colours, because they are printed on paper. */
const COLORS = {
	black: THEME_COLORS.light.textPrimary,
	blue: THEME_COLORS.light.primary,
	red: THEME_COLORS.light.error,
};
const MAX_TEXT_LENGTH = 80;

function WatermarkEditor({ tool, document, pages }: ToolOptionsProps): ReactNode {
	const { t } = useTranslation();
	const services = useServices();
	const [text, setText] = useState<string>(t("markTools.watermark.defaultText"));
	const [layout, setLayout] = useState<WatermarkOptions["layout"]>("diagonal");
	const [color, setColor] = useState(COLORS.red);
	const [sizePercent, setSizePercent] = useState(80);
	const [opacityPercent, setOpacityPercent] = useState(30);
	const options = { text, layout, color, scale: sizePercent / 100, opacity: opacityPercent / 100 };
	const percentRange = { minimum: 10, maximum: 100, step: 10 };
	const title = formatResultTitle(t, "markTools.watermark.documentTitle", { title: document.title });
	const hasText = text.trim() !== "";
	return (
		<ToolForm
			tool={tool}
			documents={[document]}
			isValid={hasText}
			progressUnit="page"
			runTool={(context) => watermarkDocument(services, { documentId: document.id, title, options }, context)}
			result={{ heading: { key: "markTools.watermark.done" } }}
		>
			<OptionsContent>
				<PagePreview pages={pages} getStamps={(page) => layOutWatermark(options, page.size)} />
				<LabeledInput
					label={t("markTools.watermark.text")}
					value={text}
					maxLength={MAX_TEXT_LENGTH}
					enterKeyHint="done"
					errorMessage={hasText ? undefined : t("common.required")}
					onChangeText={setText}
				/>
				<SegmentedControl
					options={LAYOUTS.map((value) => ({ value, label: t(`markTools.watermark.layouts.${value}`) }))}
					value={layout}
					onChange={setLayout}
				/>
				<RowCard>
					<StaticRow label={t("markTools.watermark.color")}>
						<View style={styles.swatches}>
							<SwatchPicker colors={COLORS} value={color} onChange={setColor} />
						</View>
					</StaticRow>
					<NumberRow
						label={t("markTools.watermark.size")}
						{...percentRange}
						value={sizePercent}
						onChange={setSizePercent}
					/>
					<NumberRow
						label={t("markTools.watermark.opacity")}
						{...percentRange}
						value={opacityPercent}
						onChange={setOpacityPercent}
					/>
				</RowCard>
			</OptionsContent>
		</ToolForm>
	);
}

const styles = StyleSheet.create({ swatches: { margin: -SPACING.sm } });

export const watermarkTool: ToolDefinition = {
	id: "watermark",
	messageKey: "markTools.watermark",
	icon: Stamp,
	group: "mark",
	position: 6,
	kind: "options",
	Options: WatermarkEditor,
};
