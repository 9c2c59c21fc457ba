import Minimize2 from "lucide-react-native/icons/minimize-2";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useShowError } from "@/components/errors/useShowError";
import { RowCard } from "@/components/ui/Card";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { RadioRow } from "@/components/ui/MenuRow";
import type { CompressionLevel } from "@/pdf/compression/compressImages";
import { shareDocument } from "@/services/documents/shareDocument";
import { compressDocument } from "@/services/tools/compressDocument";
import { useServices } from "@/stores/ServicesContext";
import { CompressionPreview } from "../components/CompressionPreview";
import { OptionsContent } from "../components/OptionsContent";
import { ToolForm, type ToolResultDetails } from "../components/ToolForm";
import { formatResultTitle } from "../formatResultTitle";
import type { ToolDefinition, ToolOptionsProps } from "../ToolDefinition";

const LEVELS: CompressionLevel[] = ["high", "medium", "low"];

function describeResult(originalSizeBytes: number, sizeBytes: number): ToolResultDetails {
	const percent = Math.floor((100 * (originalSizeBytes - sizeBytes)) / originalSizeBytes);
	return { originalSizeBytes, heading: { key: "optimizeTools.compress.done", values: { percent } } };
}

function CompressOptions({ tool, document }: ToolOptionsProps): ReactNode {
	const { t } = useTranslation();
	const services = useServices();
	const showError = useShowError();
	const [isAlreadyCompact, setIsAlreadyCompact] = useState(false);
	const [level, setLevel] = useState<CompressionLevel>("medium");
	const title = formatResultTitle(t, "optimizeTools.compress.documentTitle", { title: document.title });
	return (
		<ToolForm
			tool={tool}
			documents={[document]}
			runTool={(context) => compressDocument(services, { documentId: document.id, title, level }, context)}
			result={([copy]) => describeResult(document.sizeBytes, copy.sizeBytes)}
			onUnchanged={() => setIsAlreadyCompact(true)}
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
			{isAlreadyCompact && (
				<ConfirmSheet
					title={t("optimizeTools.compress.noReduction")}
					description={t("optimizeTools.compress.noReductionReason")}
					confirmLabel={t("optimizeTools.compress.shareOriginal")}
					onConfirm={() => shareDocument(services, document.id).catch(showError)}
					onClose={() => setIsAlreadyCompact(false)}
				/>
			)}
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
