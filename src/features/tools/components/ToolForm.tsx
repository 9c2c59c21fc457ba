import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { JobSheet } from "@/components/jobs/JobSheet";
import { useJob } from "@/components/jobs/useJob";
import type { StackParams } from "@/components/navigation/routes";
import { DigitalSignatureNotice, useSignedDocument } from "@/components/tools/DigitalSignatureNotice";
import { useShowToolResult } from "@/components/tools/useShowToolResult";
import { ActionButton } from "@/components/ui/ActionButton";
import { Banner } from "@/components/ui/Banner";
import { Screen, ScreenFooter } from "@/components/ui/Screen";
import { TopBar } from "@/components/ui/TopBar";
import { Typography } from "@/components/ui/Typography";
import type { DocumentRecord } from "@/domain/document";
import type { JobContext } from "@/domain/job";
import { MAX_PAGE_COUNT } from "@/domain/limits";
import type { LocalizedText } from "@/i18n/LocalizedText";
import type { ToolDefinition } from "../ToolDefinition";

export type ToolResultDetails = Omit<StackParams["ToolResult"], "documentIds">;

type ToolFormProps = {
	tool: ToolDefinition;
	/** The sources, which must be unlocked. */
	documents: readonly DocumentRecord[];
	/** Defaults to the title of the first source. */
	subtitle?: string;
	/** Defaults to the tool's title, which is also shown while the options are not valid. */
	actionLabel?: string;
	isValid?: boolean;
	/** For a tool that adds pages. Above the limit, the form explains it and does not run. */
	resultPageCount?: number;
	progressUnit?: "page" | "percent";
	/** Returns the new documents, or null if the tool had nothing to change. */
	runTool: (context: JobContext) => Promise<DocumentRecord | DocumentRecord[] | null>;
	result: ToolResultDetails | ((newDocuments: DocumentRecord[]) => ToolResultDetails);
	/** Called instead of showing a result if runTool returns null. */
	onUnchanged?: () => void;
	/** Replaces the back button's default action. */
	onBack?: () => void;
	/** The options and their preview, which fill the space above the action button. */
	children: ReactNode;
};

/** Says whose password a combination of several sources has. */
function getPasswordNotices(sources: readonly DocumentRecord[]): LocalizedText[] {
	const protectedSource = sources.length > 1 && sources.find((source) => source.passwordProtected);
	return protectedSource ? [{ key: "tools.result.inheritedPassword", values: { title: protectedSource.title } }] : [];
}

/** The screen around a tool's options: the checks before running, the job with its progress, and the way to the result. */
export function ToolForm(props: ToolFormProps): ReactNode {
	const { tool, documents, actionLabel, isValid = true, resultPageCount = 0, runTool, result } = props;
	const { t } = useTranslation();
	const job = useJob(`tool:${tool.id}`);
	const showToolResult = useShowToolResult();
	const signatureCheck = useSignedDocument(documents);
	const title = t(`${tool.messageKey}.title`);
	const hasTooManyPages = resultPageCount > MAX_PAGE_COUNT;

	function showResult(newDocuments: DocumentRecord[]): void {
		const details = typeof result === "function" ? result(newDocuments) : result;
		showToolResult({
			notices: getPasswordNotices(documents),
			...details,
			documentIds: newDocuments.map(({ id }) => id),
		});
	}

	function startTool(): void {
		job.startJob({
			documentIds: documents.map(({ id }) => id),
			runTask: runTool,
			onSuccess: (output) => (output ? showResult([output].flat()) : props.onUnchanged?.()),
		});
	}

	return (
		<Screen>
			<TopBar
				onNavigate={props.onBack}
				center={
					<>
						<Typography role="heading" variant="button" numberOfLines={1}>
							{title}
						</Typography>
						<Typography variant="caption" color="textSecondary" numberOfLines={1}>
							{props.subtitle ?? documents[0]?.title}
						</Typography>
					</>
				}
			/>
			{props.children}
			<ScreenFooter>
				<DigitalSignatureNotice documents={documents} />
				{hasTooManyPages && (
					<Banner
						tone="error"
						message={t("errors.tooManyPages", { pageCount: resultPageCount, maxPageCount: MAX_PAGE_COUNT })}
					/>
				)}
				<ActionButton
					label={isValid && actionLabel ? actionLabel : title}
					isDisabled={!isValid || hasTooManyPages}
					isLoading={signatureCheck.isPending}
					onPress={startTool}
				/>
			</ScreenFooter>
			<JobSheet job={job} title={title} unit={props.progressUnit} />
		</Screen>
	);
}
