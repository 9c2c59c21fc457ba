import { createStore, type StoreApi } from "zustand/vanilla";
import { AppError } from "@/domain/AppError";
import type { DocumentRecord } from "@/domain/document";
import type { Lifecycle } from "@/platform/system";
import type { DocumentRepository } from "@/services/documents/DocumentRepository";

/** Passwords by document ID. */
type Passwords = ReadonlyMap<string, string>;

/**
 * Holds the passwords of opened protected documents, in memory only. A password is dropped with its document,
 * and when the app goes to the background while no screen retains it.
 */
export class PasswordStore {
	readonly store: StoreApi<Passwords> = createStore<Passwords>(() => new Map());
	private readonly retainers = new Set<{ documentId: string }>();

	constructor(
		private readonly documents: DocumentRepository,
		lifecycle: Lifecycle,
	) {
		documents.store.subscribe(() => this.dropPasswords((documentId) => !documents.findDocument(documentId)));
		lifecycle.addListener((state) => {
			if (state === "background") this.dropPasswords((documentId) => !this.isRetained(documentId));
		});
	}

	isLocked(document: DocumentRecord): boolean {
		return document.passwordProtected && !this.store.getState().has(document.id);
	}

	/** Returns undefined for an unprotected document. Throws the code "pdfPasswordRequired" for a locked one. */
	getPassword(document: DocumentRecord): string | undefined {
		if (this.isLocked(document)) throw new AppError("pdfPasswordRequired", `documentId ${document.id} is locked`);
		return this.store.getState().get(document.id);
	}

	/** password must be correct. unlockDocument verifies one that the user typed. */
	setPassword(documentId: string, password: string): void {
		this.store.setState(new Map(this.store.getState()).set(documentId, password), true);
	}

	/** Keeps the document's password in the background too, until the returned function is called. */
	retainPassword(documentId: string): () => void {
		const retainer = { documentId };
		this.retainers.add(retainer);
		return () => this.retainers.delete(retainer);
	}

	clearPasswords(): void {
		this.dropPasswords(() => true);
	}

	/** Passes the pdfPath of every unlocked document to listener after each change, so that a cache can evict the others. */
	addAccessListener(listener: (readablePdfPaths: ReadonlySet<string>) => void): void {
		const notifyListener = (): void => {
			const readableDocuments = this.documents.store
				.getState()
				.documents.filter((document) => !this.isLocked(document));
			listener(new Set(readableDocuments.map((document) => document.pdfPath)));
		};
		this.documents.store.subscribe(notifyListener);
		this.store.subscribe(notifyListener);
	}

	private isRetained(documentId: string): boolean {
		return [...this.retainers].some((retainer) => retainer.documentId === documentId);
	}

	private dropPasswords(shouldDrop: (documentId: string) => boolean): void {
		const keptEntries = [...this.store.getState()].filter(([documentId]) => !shouldDrop(documentId));
		if (keptEntries.length < this.store.getState().size) this.store.setState(new Map(keptEntries), true);
	}
}
