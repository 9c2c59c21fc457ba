import { useIsFocused } from "@react-navigation/native";
import ZoomIn from "lucide-react-native/icons/zoom-in";
import ZoomOut from "lucide-react-native/icons/zoom-out";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import type { LoadedDocument } from "@/components/documents/DocumentLoader";
import { PageStepper } from "@/components/documents/PageStepper";
import { useAppNavigation } from "@/components/navigation/routes";
import { DiscardChangesSheet } from "@/components/ui/DiscardChangesSheet";
import { RoundButton } from "@/components/ui/RoundButton";
import { useShowToast } from "@/components/ui/ToastProvider";
import { TopBar } from "@/components/ui/TopBar";
import { useBackButton } from "@/components/ui/useBackButton";
import type { EditorState } from "../hooks/useEditorState";
import type { PageViewport } from "../hooks/usePageViewport";

type EditorTopBarProps = LoadedDocument & {
	editor: EditorState;
	viewport: PageViewport;
	onPageIndexChange: (pageIndex: number) => void;
};

export function EditorTopBar({ document, pages, editor, viewport, onPageIndexChange }: EditorTopBarProps): ReactNode {
	const { t } = useTranslation();
	const navigation = useAppNavigation();
	const showToast = useShowToast();
	const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
	const isZoomed = viewport.zoomScale > 1;

	function requestClose(): void {
		if (editor.hasDraftWriteFailed) {
			setIsConfirmingDiscard(true);
			return;
		}
		if (editor.annotations.length > 0) showToast(t("annotate.draft.kept"));
		navigation.goBack();
	}
	useBackButton(useIsFocused(), requestClose);

	return (
		<>
			<TopBar
				navigationAction="close"
				onNavigate={requestClose}
				center={
					pages.length === 1 ? (
						document.title
					) : (
						<PageStepper pages={pages} pageIndex={editor.pageIndex} onPageIndexChange={onPageIndexChange} />
					)
				}
			>
				<RoundButton
					icon={isZoomed ? ZoomOut : ZoomIn}
					label={t(isZoomed ? "document.zoomOut" : "document.zoomIn")}
					onPress={viewport.toggleZoom}
				/>
			</TopBar>
			{isConfirmingDiscard && (
				<DiscardChangesSheet
					title={t("annotate.draft.unsavedTitle")}
					description={t("annotate.draft.unsavedDescription")}
					onConfirm={navigation.goBack}
					onClose={() => setIsConfirmingDiscard(false)}
				/>
			)}
		</>
	);
}
