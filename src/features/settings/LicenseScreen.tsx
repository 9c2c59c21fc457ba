import type { ReactNode } from "react";
import type { StackScreenProps } from "@/components/navigation/routes";
import { Card } from "@/components/ui/Card";
import { Screen, ScreenContent } from "@/components/ui/Screen";
import { ScreenHeading } from "@/components/ui/ScreenHeading";
import { TopBar } from "@/components/ui/TopBar";
import { Typography } from "@/components/ui/Typography";
import { createIndexes } from "@/lib/math";
import { loadLicenseCatalog } from "./licenseCatalog";

export function LicenseScreen({ route }: StackScreenProps<"License">): ReactNode {
	const catalog = loadLicenseCatalog();
	const { name, license, paragraphIndexes } = catalog.components[route.params.componentIndex];
	return (
		<Screen>
			<TopBar />
			<ScreenContent>
				<ScreenHeading title={name} metadata={license} />
				<Card>
					{createIndexes(paragraphIndexes.length).map((position) => (
						<Typography key={position} selectable variant="caption">
							{catalog.paragraphs[paragraphIndexes[position]]}
						</Typography>
					))}
				</Card>
			</ScreenContent>
		</Screen>
	);
}
