import RotateCw from "lucide-react-native/icons/rotate-cw";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { PageRangePicker } from "@/components/tools/PageRangePicker";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import type { Rotation } from "@/domain/geometry";
import { formatAllPages, parsePageIndexes } from "@/domain/pageRanges";
import { rotatePages } from "@/services/tools/rotatePages";
import { useServices } from "@/stores/ServicesContext";
import { ToolForm } from "../components/ToolForm";
import { formatResultTitle } from "../formatResultTitle";
import type { ToolDefinition, ToolOptionsProps } from "../ToolDefinition";

const ROTATIONS = [
	{ value: 270, name: "left" },
	{ value: 180, name: "halfTurn" },
	{ value: 90, name: "right" },
] as const;

function RotateOptions({ tool, document, pages }: ToolOptionsProps): ReactNode {
	const { t } = useTranslation();
	const services = useServices();
	const [rotation, setRotation] = useState<Rotation>(90);
	const [rangeText, setRangeText] = useState(formatAllPages(pages.length));
	const pageIndexes = parsePageIndexes(rangeText, pages.length);
	const count = pageIndexes.length;
	const title = formatResultTitle(t, "organizeTools.rotate.documentTitle", { title: document.title });
	return (
		<ToolForm
			tool={tool}
			documents={[document]}
			actionLabel={t("organizeTools.rotate.action", { count })}
			isValid={count > 0}
			runTool={(context) => rotatePages(services, { documentId: document.id, title, pageIndexes, rotation }, context)}
			result={{ heading: { key: "organizeTools.rotate.done", values: { count } } }}
		>
			<PageRangePicker pages={pages} value={rangeText} onChange={setRangeText} selectedAppearance={{ rotation }}>
				<SegmentedControl
					options={ROTATIONS.map(({ value, name }) => ({ value, label: t(`organizeTools.rotate.${name}`) }))}
					value={rotation}
					onChange={setRotation}
				/>
			</PageRangePicker>
		</ToolForm>
	);
}

export const rotateTool: ToolDefinition = {
	id: "rotate",
	messageKey: "organizeTools.rotate",
	icon: RotateCw,
	group: "organize",
	position: 7,
	kind: "options",
	Options: RotateOptions,
};
