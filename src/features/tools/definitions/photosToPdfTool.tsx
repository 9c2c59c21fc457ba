import Images from "lucide-react-native/icons/images";
import Plus from "lucide-react-native/icons/plus";
import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { logUnexpectedError } from "@/components/errors/useShowError";
import { PhotoImportSheet } from "@/components/scan/PhotoImportSheet";
import { usePhotoImport } from "@/components/scan/usePhotoImport";
import { FilterChip } from "@/components/ui/FilterChip";
import { LabeledSection } from "@/components/ui/LabeledSection";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { PHOTO_PAGE_FORMATS, type PhotoPageFormat } from "@/domain/conversion/layOutPhoto";
import type { Capture } from "@/domain/document";
import { formatDate } from "@/i18n/formatters";
import { useUiLanguage } from "@/i18n/useUiLanguage";
import { convertPhotos, stagePhoto } from "@/services/conversion/convertPhotos";
import { createTemporaryPath } from "@/services/storage/temporaryFiles";
import { useServices } from "@/stores/ServicesContext";
import { SPACING } from "@/theme/metrics";
import { ConversionStart } from "../components/ConversionStart";
import { PageOrderHeader } from "../components/PageOrderHeader";
import { PhotoOrderGrid } from "../components/PhotoOrderGrid";
import { ToolForm } from "../components/ToolForm";
import type { StandaloneToolProps, ToolDefinition } from "../ToolDefinition";

type PhotoOptionsProps = {
	tool: ToolDefinition;
	photos: Capture[];
	onChange: (photos: Capture[]) => void;
	onAdd: () => void;
};

function PhotoOptions({ tool, photos, onChange, onAdd }: PhotoOptionsProps): ReactNode {
	const { t } = useTranslation();
	const language = useUiLanguage();
	const services = useServices();
	const [pageFormat, setPageFormat] = useState<PhotoPageFormat>("a4");
	const formatOptions = PHOTO_PAGE_FORMATS.map((value) => ({
		value,
		label: t(value === "photo" ? "conversion.photos.fitPhoto" : `review.paperFormats.${value}`),
	}));
	const createTitle = (): string =>
		t("conversion.photos.documentTitle", { date: formatDate(new Date(), "dateTime", language) });
	return (
		<ToolForm
			tool={tool}
			documents={[]}
			actionLabel={t("conversion.photos.action", { count: photos.length })}
			progressUnit="page"
			runTool={(context) => convertPhotos(services, { title: createTitle(), photos, pageFormat }, context)}
			result={{ heading: { key: "conversion.done" } }}
		>
			<PageOrderHeader>
				<FilterChip icon={Plus} label={t("conversion.photos.add")} onPress={onAdd} />
			</PageOrderHeader>
			<PhotoOrderGrid photos={photos} pageFormat={pageFormat} onChange={onChange} />
			<View style={styles.pageFormat}>
				<LabeledSection label={t("review.paperFormat")}>
					<SegmentedControl options={formatOptions} value={pageFormat} onChange={setPageFormat} />
				</LabeledSection>
			</View>
		</ToolForm>
	);
}

function PhotosToPdfFlow({ tool }: StandaloneToolProps): ReactNode {
	const { t } = useTranslation();
	const services = useServices();
	const [directory] = useState(() => createTemporaryPath("photos"));
	const [photos, setPhotos] = useState<Capture[]>([]);
	useEffect(
		() => () => void services.platform.files.deletePath(directory).catch(logUnexpectedError),
		[services, directory],
	);

	async function addPickedPhoto(sourceUri: string): Promise<void> {
		const photo = await stagePhoto(services, sourceUri, directory);
		setPhotos((currentPhotos) => [...currentPhotos, photo]);
	}

	const photoImport = usePhotoImport({ pageCount: photos.length, queuePhoto: addPickedPhoto });
	return (
		<>
			{photos.length === 0 ? (
				<ConversionStart
					source="photos"
					pickAction={{ icon: Images, label: t("conversion.photos.choose"), onPress: photoImport.pickPhotos }}
				/>
			) : (
				<PhotoOptions tool={tool} photos={photos} onChange={setPhotos} onAdd={photoImport.pickPhotos} />
			)}
			<PhotoImportSheet photoImport={photoImport} />
		</>
	);
}

const styles = StyleSheet.create({ pageFormat: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md } });

export const photosToPdfTool: ToolDefinition = {
	id: "photosToPdf",
	messageKey: "conversion.photos",
	icon: Images,
	group: "convert",
	position: 8,
	kind: "standalone",
	Flow: PhotosToPdfFlow,
};
