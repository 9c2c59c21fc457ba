import { type ReactNode, useActionState } from "react";
import { previewApi } from "../previewApi";
import { eraseBrowserFiles } from "../standIns/BrowserFileStorage";

/** Returns the error's text, or null on success. */
function loadSampleLibrary(): Promise<string | null> {
	return previewApi.loadSampleDocuments().then(() => null, String);
}

async function eraseAllData(): Promise<void> {
	if (!window.confirm("Erase every document and setting in this preview?")) return;
	await eraseBrowserFiles();
	localStorage.clear();
	location.reload();
}

export function DataSection(): ReactNode {
	const [errorText, startLoading, isLoading] = useActionState(loadSampleLibrary, null);
	return (
		<section>
			<h2>Data</h2>
			<form className="actions" action={startLoading}>
				<button type="submit" className="primary" disabled={isLoading}>
					{isLoading ? "Loading…" : "Load sample library"}
				</button>
				<button type="button" className="danger" onClick={eraseAllData}>
					Erase all data
				</button>
			</form>
			{errorText !== null && (
				<p role="alert" className="danger">
					{errorText}
				</p>
			)}
		</section>
	);
}
