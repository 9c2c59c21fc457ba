/** Paper size and uniform margin, in points. */
export type PageSetup = { width: number; height: number; margin?: number };

/** Lays out HTML with the system's fonts. */
export interface HtmlPrinter {
	/** Writes a PDF to targetPath in FileStorage. Build html with createHtmlDocument, which blocks scripts and requests. */
	printToPdf(html: string, pageSetup: PageSetup, targetPath: string): Promise<void>;
}
