import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "@/components/ui/ActionButton";
import { Screen, ScreenFooter } from "@/components/ui/Screen";
import { StatusMessage } from "@/components/ui/StatusMessage";
import type { IconComponent } from "@/components/ui/ThemedIcon";
import { TopBar } from "@/components/ui/TopBar";
import { Typography } from "@/components/ui/Typography";
import { ConversionIllustration, type ConversionSource } from "./ConversionIllustration";

type ConversionStartProps = {
	source: ConversionSource;
	pickAction: { icon: IconComponent; label: string; onPress: () => void };
};

/** The first screen of a tool that makes a PDF from outside files. */
export function ConversionStart({ source, pickAction }: ConversionStartProps): ReactNode {
	const { t } = useTranslation();
	return (
		<Screen>
			<TopBar />
			<StatusMessage
				illustration={<ConversionIllustration source={source} />}
				title={t(`conversion.${source}.title`)}
				description={t(`conversion.${source}.description`)}
			/>
			<ScreenFooter>
				<Typography variant="caption" color="textSecondary" isCentered>
					{t("conversion.onDevice")}
				</Typography>
				<ActionButton {...pickAction} />
			</ScreenFooter>
		</Screen>
	);
}
