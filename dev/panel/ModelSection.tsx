import { type ReactNode, useEffect, useState } from "react";
import { previewModelHost } from "../standIns/previewModelHost";

export function ModelSection(): ReactNode {
	const [description, setDescription] = useState("");
	useEffect(() => {
		fetch(`${previewModelHost.url}/description.txt`)
			.then((response) => response.text())
			.catch(String)
			.then(setDescription);
	}, []);
	return (
		<section>
			<h2>Translation models</h2>
			<p>{description}</p>
		</section>
	);
}
