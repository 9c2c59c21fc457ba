import type { ReactNode } from "react";
import { useStore } from "zustand";
import { deviceControls } from "../deviceControls";

const SWITCHES = [
	["isCameraDenied", "Deny the camera"],
	["isOffline", "Go offline"],
	["isDiskFull", "Fill the disk"],
	["isStoragePaused", "Pause file writes"],
] as const;

export function DevPanel(): ReactNode {
	const controls = useStore(deviceControls);
	return (
		<aside style={{ display: "grid", gap: 12, font: "14px system-ui" }}>
			{SWITCHES.map(([key, label]) => (
				<label key={key}>
					<input
						type="checkbox"
						checked={controls[key]}
						onChange={(event) => deviceControls.setState({ [key]: event.target.checked })}
					/>
					{label}
				</label>
			))}
		</aside>
	);
}
