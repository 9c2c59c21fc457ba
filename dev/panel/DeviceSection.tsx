import { type ReactNode, useSyncExternalStore } from "react";
import { useStore } from "zustand";
import { deviceControls } from "../deviceControls";
import { previewLifecycle } from "../standIns/previewLifecycle";

const SWITCHES = [
	["isCameraDenied", "Deny the camera"],
	["isOffline", "Go offline"],
	["isMailAccountMissing", "Remove the mail account"],
	["isDiskFull", "Fill the disk"],
	["isStoragePaused", "Pause file writes"],
	["hasChangedFingerprints", "Change the fingerprints"],
	["areBiometricsFailing", "Make biometrics fail"],
] as const;

type CheckboxProps = { label: string; isChecked: boolean; onChange: (isChecked: boolean) => void };

function Checkbox({ label, isChecked, onChange }: CheckboxProps): ReactNode {
	return (
		<label>
			{label}
			<input type="checkbox" checked={isChecked} onChange={(event) => onChange(event.target.checked)} />
		</label>
	);
}

export function DeviceSection(): ReactNode {
	const controls = useStore(deviceControls);
	const lifecycleState = useSyncExternalStore(previewLifecycle.addListener, previewLifecycle.getState);
	return (
		<section>
			<h2>Phone</h2>
			{SWITCHES.map(([key, label]) => (
				<Checkbox
					key={key}
					label={label}
					isChecked={controls[key]}
					onChange={(isChecked) => deviceControls.setState({ [key]: isChecked })}
				/>
			))}
			<Checkbox
				label="Send the app to the background"
				isChecked={lifecycleState === "background"}
				onChange={(isChecked) => previewLifecycle.setState(isChecked ? "background" : "active")}
			/>
			<div className="actions">
				<button type="button" onClick={() => previewLifecycle.pressBackButton()}>
					Press Android's back button
				</button>
			</div>
		</section>
	);
}
