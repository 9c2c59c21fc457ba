import type { ReactNode } from "react";
import { CameraSection } from "./CameraSection";
import { DataSection } from "./DataSection";
import { DeviceSection } from "./DeviceSection";
import { IncomingShareSection } from "./IncomingShareSection";
import { ModelSection } from "./ModelSection";
import { VaultSection } from "./VaultSection";
import "./devPanel.css";

export function DevPanel(): ReactNode {
	return (
		<aside className="dev-panel">
			<header>
				<h1>Trang preview</h1>
				<p>Drag to scroll or swipe. Hold to long-press.</p>
			</header>
			<CameraSection />
			<DeviceSection />
			<IncomingShareSection />
			<VaultSection />
			<DataSection />
			<ModelSection />
		</aside>
	);
}
