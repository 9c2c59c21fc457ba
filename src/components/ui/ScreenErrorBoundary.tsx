import { useNavigation } from "@react-navigation/native";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { Component, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "./ActionButton";
import { IconBadge } from "./IconBadge";
import { Screen } from "./Screen";
import { StatusMessage } from "./StatusMessage";

function ScreenFailure({ onRetry }: { onRetry: () => void }): ReactNode {
	const { t } = useTranslation();
	const navigation = useNavigation();
	return (
		<Screen>
			<StatusMessage
				illustration={<IconBadge icon={TriangleAlert} tone="error" size="display" />}
				title={t("common.errorTitle")}
				description={t("common.screenError")}
			>
				<ActionButton label={t("common.retry")} onPress={onRetry} />
				{navigation.canGoBack() && (
					<ActionButton variant="outlined" label={t("common.back")} onPress={navigation.goBack} />
				)}
			</StatusMessage>
		</Screen>
	);
}

type BoundaryState = { hasError: boolean };

/** Confines a rendering error to one screen. */
export class ScreenErrorBoundary extends Component<{ children: ReactNode }, BoundaryState> {
	override state: BoundaryState = { hasError: false };

	static getDerivedStateFromError(): BoundaryState {
		return { hasError: true };
	}

	override render(): ReactNode {
		return this.state.hasError ? (
			<ScreenFailure onRetry={() => this.setState({ hasError: false })} />
		) : (
			this.props.children
		);
	}
}
