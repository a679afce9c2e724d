import { showSystemDialog } from "./FakeSystemDialog";

const PERMISSION_KEY = "locationPermission";
// A few miles from the fixtures' job sites.
const POSITION = { lat: 44.02, lng: -116.96 };

async function getPermission() {
  return localStorage.getItem(PERMISSION_KEY) ?? "undetermined";
}

export const fakeLocation = {
  getPermission,
  async requestPermission() {
    const isGranted = await showSystemDialog({
      title: "Allow Greentag to use your location?",
      confirmLabel: "Allow",
      cancelLabel: "Don’t allow",
    });
    localStorage.setItem(PERMISSION_KEY, isGranted ? "granted" : "denied");
    return getPermission();
  },
  getPosition: async () => POSITION,
};
