import Stamp from "lucide-react-native/icons/stamp";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { RowCard } from "@/components/ui/Card";
import { LabeledInput } from "@/components/ui/LabeledInput";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { layOutWatermark, type WatermarkOptions } from "@/domain/stamps/layOutWatermark";
import { watermarkDocument } from "@/services/tools/watermarkDocument";
import { useServices } from "@/stores/ServicesContext";
import { NumberRow } from "../components/NumberRow";
import { OptionsContent } from "../components/OptionsContent";
import { PagePreview } from "../components/PagePreview";
import { ToolForm } from "../components/ToolForm";
import { DEFAULT_WATERMARK_COLOR, WatermarkColorRow } from "../components/WatermarkColorRow";
import type { ToolDefinition, ToolOptionsProps } from "../ToolDefinition";

const LAYOUTS = ["diagonal", "horizontal", "tiled"] as const;
const MAX_TEXT_LENGTH = 80;

function WatermarkEditor({ tool, document, pages }: ToolOptionsProps): ReactNode {
	const { t } = useTranslation();
	const services = useServices();
	const [text, setText] = useState<string>(t("markTools.watermark.defaultText"));
	const [layout, setLayout] = useState<WatermarkOptions["layout"]>("diagonal");
	const [color, setColor] = useState(DEFAULT_WATERMARK_COLOR);
	const [sizePercent, setSizePercent] = useState(80);
	const [opacityPercent, setOpacityPercent] = useState(30);
	const options = { text, layout, color, scale: sizePercent / 100, opacity: opacityPercent / 100 };
	const percentRange = { minimum: 10, maximum: 100, step: 10 };
	const title = t("markTools.watermark.documentTitle", { title: document.title });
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
					<WatermarkColorRow value={color} onChange={setColor} />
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

export const watermarkTool: ToolDefinition = {
	id: "watermark",
	messageKey: "markTools.watermark",
	icon: Stamp,
	group: "mark",
	position: 6,
	kind: "options",
	Options: WatermarkEditor,
};
