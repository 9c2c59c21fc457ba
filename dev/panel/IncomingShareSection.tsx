import type { ReactNode } from "react";
import { shareFilesWithApp } from "../standIns/previewIncomingShare";

export function IncomingShareSection(): ReactNode {
	return (
		<section>
			<h2>Another app</h2>
			<div className="actions">
				<button type="button" onClick={shareFilesWithApp}>
					Send files to Trang
				</button>
			</div>
		</section>
	);
}
