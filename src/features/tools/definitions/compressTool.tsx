import Minimize2 from "lucide-react-native/icons/minimize-2";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { RowCard } from "@/components/ui/Card";
import { RadioRow } from "@/components/ui/MenuRow";
import type { CompressionLevel } from "@/pdf/compression/compressImages";
import { compressDocument } from "@/services/tools/compressDocument";
import { useServices } from "@/stores/ServicesContext";
import { CompressionPreview } from "../components/CompressionPreview";
import { OptionsContent } from "../components/OptionsContent";
import { ToolForm, type ToolResultDetails } from "../components/ToolForm";
import type { ToolDefinition, ToolOptionsProps } from "../ToolDefinition";

const LEVELS: CompressionLevel[] = ["low", "medium", "high"];

function describeResult(originalSizeBytes: number, sizeBytes: number): ToolResultDetails {
	const percent = Math.floor((100 * (originalSizeBytes - sizeBytes)) / originalSizeBytes);
	if (percent > 0) return { originalSizeBytes, heading: { key: "optimizeTools.compress.done", values: { percent } } };
	return {
		originalSizeBytes,
		heading: { key: "optimizeTools.compress.noReduction" },
		notices: [{ key: "optimizeTools.compress.noReductionReason" }],
	};
}

function CompressOptions({ tool, document }: ToolOptionsProps): ReactNode {
	const { t } = useTranslation();
	const services = useServices();
	const [level, setLevel] = useState<CompressionLevel>("medium");
	const title = t("optimizeTools.compress.documentTitle", { title: document.title });
	return (
		<ToolForm
			tool={tool}
			documents={[document]}
			runTool={(context) => compressDocument(services, { documentId: document.id, title, level }, context)}
			result={([copy]) => describeResult(document.sizeBytes, copy.sizeBytes)}
		>
			<OptionsContent>
				<CompressionPreview document={document} level={level} />
				<RowCard>
					{LEVELS.map((value) => (
						<RadioRow
							key={value}
							label={t(`optimizeTools.compress.levels.${value}.label`)}
							description={t(`optimizeTools.compress.levels.${value}.description`)}
							isSelected={value === level}
							onPress={() => setLevel(value)}
						/>
					))}
				</RowCard>
			</OptionsContent>
		</ToolForm>
	);
}

export const compressTool: ToolDefinition = {
	id: "compress",
	messageKey: "optimizeTools.compress",
	icon: Minimize2,
	group: "optimize",
	position: 1,
	kind: "options",
	Options: CompressOptions,
};
