import { useIsFocused } from "@react-navigation/native";
import FilePlus from "lucide-react-native/icons/file-plus";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { PasswordGate } from "@/components/documents/PasswordGate";
import { DocumentPicker } from "@/components/tools/DocumentPicker";
import { PageGrid } from "@/components/tools/PageGrid";
import { LabeledSection } from "@/components/ui/LabeledSection";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { useBackButton } from "@/components/ui/useBackButton";
import { countPages } from "@/domain/scan/captures";
import { insertPages } from "@/services/tools/insertPages";
import { useDocument } from "@/stores/documentHooks";
import { useDraft } from "@/stores/draftHooks";
import { useServices } from "@/stores/ServicesContext";
import { InsertSourceButtons } from "../components/InsertSourceButtons";
import { InsertedDocumentCard, InsertedDraftCard } from "../components/InsertSourceCard";
import { ToolForm } from "../components/ToolForm";
import { formatResultTitle } from "../formatResultTitle";
import type { ToolDefinition, ToolOptionsProps } from "../ToolDefinition";

const SIDES = ["before", "after"] as const;

function InsertOptions({ tool, document, pages }: ToolOptionsProps): ReactNode {
	const { t } = useTranslation();
	const services = useServices();
	const [isPicking, setIsPicking] = useState(false);
	/** The ID of a document or a draft, or empty. */
	const [sourceId, setSourceId] = useState("");
	const [side, setSide] = useState<(typeof SIDES)[number]>("after");
	const [anchorIndex, setAnchorIndex] = useState(pages.length - 1);
	const insertedDocument = useDocument(sourceId);
	const draft = useDraft(sourceId);
	useBackButton(useIsFocused() && isPicking, () => setIsPicking(false));

	if (isPicking) {
		return (
			<DocumentPicker
				title={t("organizeTools.insert.pickerTitle")}
				onCancel={() => setIsPicking(false)}
				onPick={([documentId]) => {
					setSourceId(documentId);
					setIsPicking(false);
				}}
			/>
		);
	}

	const documents = insertedDocument ? [document, insertedDocument] : [document];
	const count = draft ? countPages(draft.captures, draft.mode) : (insertedDocument?.pageCount ?? 0);
	const input = {
		documentId: document.id,
		title: formatResultTitle(t, "organizeTools.insert.documentTitle", { title: document.title }),
		source: draft ? { draftId: sourceId } : { documentId: sourceId },
		pageIndex: side === "before" ? anchorIndex : anchorIndex + 1,
	};
	return (
		<PasswordGate documentIds={documents.map(({ id }) => id)} onCancel={() => setSourceId("")}>
			<ToolForm
				tool={tool}
				documents={documents}
				actionLabel={t("organizeTools.insert.action", { count })}
				isValid={count > 0}
				resultPageCount={pages.length + count}
				progressUnit="page"
				runTool={(context) => insertPages(services, input, context)}
				result={{ heading: { key: "organizeTools.insert.done", values: { count } } }}
			>
				<PageGrid
					pages={pages}
					getCellState={(pageIndex) => ({ isSelected: pageIndex === anchorIndex })}
					onPressPage={setAnchorIndex}
				>
					<LabeledSection label={t("organizeTools.insert.source")}>
						{count === 0 && (
							<InsertSourceButtons
								draftTitle={input.title}
								onDraftCreated={setSourceId}
								onChoosePdf={() => setIsPicking(true)}
							/>
						)}
						{count > 0 && draft && <InsertedDraftCard draft={draft} />}
						{insertedDocument && (
							<InsertedDocumentCard
								document={insertedDocument}
								onChange={() => setIsPicking(true)}
								onRemove={() => setSourceId("")}
							/>
						)}
					</LabeledSection>
					<LabeledSection label={t("organizeTools.insert.position")}>
						<SegmentedControl
							options={SIDES.map((value) => ({
								value,
								label: t(`organizeTools.insert.${value}`, { pageNumber: anchorIndex + 1 }),
							}))}
							value={side}
							onChange={setSide}
						/>
					</LabeledSection>
				</PageGrid>
			</ToolForm>
		</PasswordGate>
	);
}

export const insertTool: ToolDefinition = {
	id: "insert",
	messageKey: "organizeTools.insert",
	icon: FilePlus,
	group: "organize",
	position: 6,
	kind: "options",
	Options: InsertOptions,
};
