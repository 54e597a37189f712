// Imported before the app, so that a browser downloads the first screen's messages while the rest of the code runs.
import { loadCatalogue } from "../device/catalogues";
import { firstLanguage } from "./language";

// `resumeLanguage` asks again, and meets the failure there.
loadCatalogue(firstLanguage()).catch(() => {});
