import { type RefObject, useEffect, useEffectEvent, useState } from "react";
import { logUnexpectedError } from "@/components/errors/useShowError";
import { type FrameSample, INITIAL_TRACKER_STATE, type TrackerState, trackPage } from "@/domain/autoCapture/trackPage";
import type { CameraHandle } from "@/platform/Camera";

/** Leaves the JS thread free for touches between two samples. */
const SAMPLE_PAUSE_MS = 150;

type TrackerOptions = {
	cameraRef: RefObject<CameraHandle | null>;
	isEnabled: boolean;
	analyzeFrame: (frameBytes: Uint8Array) => Promise<FrameSample>;
	/** Called for each sample of a steady, sharp page that has not been captured. */
	onNewPage: () => void;
};

/** Samples the camera's preview, one frame at a time, while isEnabled. */
export function usePageTracker({ cameraRef, isEnabled, analyzeFrame, onNewPage }: TrackerOptions): TrackerState {
	const [trackerState, setTrackerState] = useState(INITIAL_TRACKER_STATE);
	const analyzeLatestFrame = useEffectEvent(analyzeFrame);
	const reportNewPage = useEffectEvent(onNewPage);

	useEffect(() => {
		if (!isEnabled) return;
		let isStopped = false;
		let timer: ReturnType<typeof setTimeout> | undefined;

		async function readSample(): Promise<FrameSample | undefined> {
			const frameBytes = await cameraRef.current?.sampleFrame();
			return frameBytes && !isStopped ? analyzeLatestFrame(frameBytes) : undefined;
		}

		async function trackNextSample(previousState: TrackerState): Promise<void> {
			const sample = (await readSample().catch(logUnexpectedError)) ?? {
				timeMs: Date.now(),
				corners: null,
				content: null,
			};
			if (isStopped) return;
			const state = trackPage(previousState, sample);
			if (state.hint !== previousState.hint || state.outline?.corners !== previousState.outline?.corners)
				setTrackerState(state);
			if (state.hint === "ready" && sample.content) reportNewPage();
			timer = setTimeout(() => trackNextSample(state), SAMPLE_PAUSE_MS);
		}

		trackNextSample(INITIAL_TRACKER_STATE);
		return () => {
			isStopped = true;
			clearTimeout(timer);
			setTrackerState(INITIAL_TRACKER_STATE);
		};
	}, [isEnabled, cameraRef]);

	return trackerState;
}
