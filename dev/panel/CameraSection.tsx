import type { ReactNode } from "react";
import { useStore } from "zustand";
import { deviceControls } from "../deviceControls";
import { PHOTO_SCENES } from "../samples/photoScenes";
import { openFileInput } from "../standIns/browserFilePicker";

async function pickCustomPhoto(): Promise<void> {
	const [photo] = await openFileInput(["image/jpeg", "image/png", "image/webp"], false);
	if (photo) deviceControls.setState({ customPhotoUrl: photo.uri });
}

export function CameraSection(): ReactNode {
	const { cameraPhoto, customPhotoUrl } = useStore(deviceControls);
	const isCustomPhoto = customPhotoUrl !== null;
	return (
		<section>
			<h2>Camera · {isCustomPhoto ? "your photo" : cameraPhoto}</h2>
			<div className="photos">
				{Object.keys(PHOTO_SCENES).map((name) => (
					<button
						key={name}
						type="button"
						className="photo"
						title={name}
						aria-label={name}
						aria-pressed={!isCustomPhoto && name === cameraPhoto}
						style={{ backgroundImage: `url(/photos/thumbnails/${name}.jpg)` }}
						onClick={() => deviceControls.setState({ cameraPhoto: name, customPhotoUrl: null })}
					/>
				))}
				<button type="button" className="photo" aria-pressed={isCustomPhoto} onClick={pickCustomPhoto}>
					Your photo…
				</button>
			</div>
		</section>
	);
}
