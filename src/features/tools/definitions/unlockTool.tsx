import LockOpen from "lucide-react-native/icons/lock-open";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/ui/Banner";
import { copyWithPassword } from "@/services/tools/documentEdits";
import { useServices } from "@/stores/ServicesContext";
import { OptionsContent } from "../components/OptionsContent";
import { PagePreview } from "../components/PagePreview";
import { ToolForm } from "../components/ToolForm";
import { formatResultTitle } from "../formatResultTitle";
import type { ToolDefinition, ToolOptionsProps } from "../ToolDefinition";

function UnlockOptions({ tool, document, pages }: ToolOptionsProps): ReactNode {
	const { t } = useTranslation();
	const services = useServices();
	const title = formatResultTitle(t, "protectTools.unlock.documentTitle", { title: document.title });
	return (
		<ToolForm
			tool={tool}
			documents={[document]}
			progressUnit="page"
			runTool={(context) => copyWithPassword(services, { documentId: document.id, title, password: null }, context)}
			result={{ heading: { key: "protectTools.unlock.done" } }}
		>
			<OptionsContent>
				<PagePreview pages={pages} />
				<Banner
					tone="primary"
					message={t(document.passwordProtected ? "protectTools.unlock.effect" : "protectTools.unlock.notProtected")}
				/>
			</OptionsContent>
		</ToolForm>
	);
}

export const unlockTool: ToolDefinition = {
	id: "unlock",
	messageKey: "protectTools.unlock",
	icon: LockOpen,
	group: "protect",
	position: 2,
	kind: "options",
	Options: UnlockOptions,
	isEligible: (document) => document.passwordProtected,
};
