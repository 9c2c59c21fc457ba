import { type ReactNode, useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { JobSheet } from "@/components/jobs/JobSheet";
import { useJob } from "@/components/jobs/useJob";
import { useServices } from "@/stores/ServicesContext";
import { useVault } from "@/stores/vaultHooks";

/** Adds the photos that a lock interrupted to their unfinished scan. */
export function PendingPhotosSheet(): ReactNode {
	const { t } = useTranslation();
	const { photos } = useVault();
	const services = useServices();
	const job = useJob("addPendingPhotos");
	const hasPendingPhotos = useStore(photos.store, (pendingPhotos) => pendingPhotos.length > 0);
	const addPendingPhotos = useEffectEvent(() =>
		job.startJob({
			documentIds: [],
			runTask: (context) => photos.addPendingPhotos(services, context),
			onSuccess: () => services.platform.haptics.playEffect("success"),
		}),
	);
	useEffect(() => {
		if (hasPendingPhotos) addPendingPhotos();
	}, [hasPendingPhotos]);
	return <JobSheet job={job} title={t("vault.addingPhotos")} />;
}
