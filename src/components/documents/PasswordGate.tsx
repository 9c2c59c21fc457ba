import Lock from "lucide-react-native/icons/lock";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { IconBadge } from "@/components/ui/IconBadge";
import { Screen, ScreenContent } from "@/components/ui/Screen";
import { TopBar } from "@/components/ui/TopBar";
import { Typography } from "@/components/ui/Typography";
import { unlockDocument } from "@/services/pdf/unlockDocument";
import { useLockedDocument } from "@/stores/documentHooks";
import { useServices } from "@/stores/ServicesContext";
import { SPACING } from "@/theme/metrics";
import { PasswordForm } from "./PasswordForm";

type PasswordGateProps = {
	documentIds: readonly string[];
	/** Replaces the back button's default action. */
	onCancel?: () => void;
	children: ReactNode;
};

/**
 * Shows a password screen for each locked document in turn, then renders children, which is a whole screen.
 * The passwords stay in memory while the gate is mounted.
 */
export function PasswordGate({ documentIds, onCancel, children }: PasswordGateProps): ReactNode {
	const { t } = useTranslation();
	const services = useServices();
	const lockedDocument = useLockedDocument(documentIds);

	useEffect(() => {
		const releaseCallbacks = documentIds.map((documentId) => services.passwords.retainPassword(documentId));
		return () => {
			for (const releasePassword of releaseCallbacks) releasePassword();
		};
	}, [services, documentIds]);

	if (!lockedDocument) return children;
	return (
		<Screen>
			<TopBar onNavigate={onCancel} />
			<ScreenContent>
				<View style={styles.heading}>
					<IconBadge icon={Lock} tone="primary" size="display" />
					<Typography variant="title" isCentered>
						{t("protection.title")}
					</Typography>
					<Typography color="textSecondary" isCentered>
						{t("protection.description", { name: lockedDocument.title })}
					</Typography>
				</View>
				<PasswordForm
					key={lockedDocument.id}
					onSubmit={(password) => unlockDocument(services, lockedDocument.id, password)}
				/>
			</ScreenContent>
		</Screen>
	);
}

const styles = StyleSheet.create({
	heading: { alignItems: "center", gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg },
});
