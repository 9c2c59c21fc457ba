import Plus from "lucide-react-native/icons/plus";
import SignatureIcon from "lucide-react-native/icons/signature";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ErrorMessage } from "@/components/errors/ErrorMessage";
import { NewSignatureView } from "@/components/signatures/NewSignatureView";
import { useSignatures } from "@/components/signatures/useSignatures";
import { ActionButton } from "@/components/ui/ActionButton";
import { IconBadge } from "@/components/ui/IconBadge";
import { LoadingIndicator } from "@/components/ui/LoadingIndicator";
import { Screen, ScreenContent, ScreenFooter } from "@/components/ui/Screen";
import { ScreenHeading } from "@/components/ui/ScreenHeading";
import { StatusMessage } from "@/components/ui/StatusMessage";
import { TopBar } from "@/components/ui/TopBar";
import { SignatureCard } from "./SignatureCard";

function SignatureList(): ReactNode {
	const { t } = useTranslation();
	const { data: signatures, error, refetch } = useSignatures();
	if (error) return <ErrorMessage error={error} onRetry={refetch} />;
	if (!signatures) return <LoadingIndicator />;
	if (signatures.length === 0) {
		return (
			<StatusMessage
				illustration={<IconBadge icon={SignatureIcon} tone="violet" size="display" />}
				title={t("signatures.emptyTitle")}
				description={t("signatures.description")}
			/>
		);
	}
	return (
		<ScreenContent>
			<ScreenHeading title={t("signatures.title")} description={t("signatures.description")} />
			{signatures.map((signature) => (
				<SignatureCard key={signature.id} signature={signature} />
			))}
		</ScreenContent>
	);
}

export function SignaturesScreen(): ReactNode {
	const { t } = useTranslation();
	const [isPadOpen, setIsPadOpen] = useState(false);
	if (isPadOpen) return <NewSignatureView onClose={() => setIsPadOpen(false)} />;
	return (
		<Screen>
			<TopBar />
			<SignatureList />
			<ScreenFooter>
				<ActionButton icon={Plus} label={t("signatures.add")} onPress={() => setIsPadOpen(true)} />
			</ScreenFooter>
		</Screen>
	);
}
