import type { ComponentType } from "react";

export type PdfViewProps = {
	/** From FileStorage.getUri. */
	uri: string;
	password: string | undefined;
	pageIndex: number;
	/** The state of the zoom button, which is the alternative to pinching. */
	isZoomed: boolean;
	/** Called when the user scrolls to another page. */
	onPageIndexChange: (pageIndex: number) => void;
	/** The file cannot be shown. The caller then shows page images instead. */
	onError: (error: Error) => void;
};

/** The system's PDF renderer. It fills its parent, scrolls vertically and stays sharp at any zoom. */
export type PdfView = ComponentType<PdfViewProps>;
