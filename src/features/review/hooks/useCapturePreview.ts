import { keepPreviousData, type UseQueryResult, useQuery } from "@tanstack/react-query";
import { createContext } from "react";
import type { Capture, CaptureMode } from "@/domain/document";
import { throwIfCancelled, yieldToEventLoop } from "@/lib/cancellation";
import type { SerialQueue } from "@/lib/createSerialQueue";
import { useRequiredContext } from "@/lib/useRequiredContext";
import { type CapturePreview, renderCapturePreview } from "@/services/scan/renderCapturePreview";
import { useServices } from "@/stores/ServicesContext";

/** Previews render one at a time, so one photo is decoded at once and those that scrolled out of view are skipped. */
export const PreviewQueueContext = createContext<SerialQueue | null>(null);

/** Renders capture as saving would. The previous image remains while an edit is being rendered. */
export function useCapturePreview(
	capture: Capture,
	mode: CaptureMode,
	maxSidePixels: number,
): UseQueryResult<CapturePreview> {
	const services = useServices();
	const enqueueTask = useRequiredContext(PreviewQueueContext, "PreviewQueueContext");
	return useQuery({
		// The gutter is drawn over the preview, so moving it needs no new image.
		queryKey: ["capturePreview", { ...capture, gutterPosition: null }, mode, maxSidePixels],
		placeholderData: keepPreviousData,
		queryFn: ({ signal }) =>
			enqueueTask(async () => {
				throwIfCancelled(signal);
				await yieldToEventLoop(signal);
				return renderCapturePreview(services, capture, mode, maxSidePixels);
			}),
	});
}
