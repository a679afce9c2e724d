import { useCallback } from "react";

import { useServices } from "../context/ServicesContext";

/** Returns callPhone(phone). A device that cannot dial shows the number instead. */
export function usePhoneCall() {
  const { dialer, confirmAction, sharing } = useServices();

  return useCallback(
    async (phone) => {
      if (await dialer.call(phone)) return;

      const shouldShare = await confirmAction({
        title: "This device can’t make calls",
        message: `The number is ${phone}.`,
        confirmLabel: "Share number",
        cancelLabel: "Close",
      });
      if (shouldShare) await sharing.shareText({ title: "Phone number", message: phone });
    },
    [dialer, confirmAction, sharing],
  );
}
