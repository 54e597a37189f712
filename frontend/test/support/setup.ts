const mockPhone = () => require("./phone").phone;

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-worklets", () =>
  require("react-native-worklets/lib/module/mock"),
);
jest.mock("@react-native-community/datetimepicker", () => {
  const open = (props) => void mockPhone().timeDialogs.push(props);
  // As in datetimepicker.android.js, the component opens its dialog again whenever a callback changes.
  function AndroidPicker(props) {
    require("react").useEffect(() => open(props), [props]);
    return null;
  }
  return {
    __esModule: true,
    default:
      require("react-native").Platform.OS === "android"
        ? AndroidPicker
        : "DateTimePicker",
    DateTimePickerAndroid: { open },
  };
});

jest.mock("expo-notifications", () => require("./phone").notificationsModule);
jest.mock("expo-calendar", () => require("./phone").calendarModule);
jest.mock("expo-file-system", () => require("./phone").fileSystemModule);
jest.mock("expo-print", () => ({
  printAsync: async ({ html }) => mockPhone().files.printed.push(html),
}));
jest.mock("expo-sharing", () => ({
  shareAsync: async (uri) =>
    mockPhone().files.shared.push(mockPhone().files.saved.get(uri)),
}));
jest.mock("expo-application", () => ({
  nativeApplicationVersion: "1.9.0",
  applicationId: "org.example.gymbooking",
}));
jest.mock("expo-device", () => ({ modelName: "Test phone" }));
jest.mock("expo-crypto", () => ({
  randomUUID: require("node:crypto").randomUUID,
}));
jest.mock("expo-glass-effect", () => ({ isLiquidGlassAvailable: () => false }));
jest.mock("expo-secure-store", () => ({
  getItemAsync: async (key) => mockPhone().keychain.get(key) ?? null,
  setItemAsync: async (key, value) => void mockPhone().keychain.set(key, value),
  deleteItemAsync: async (key) => void mockPhone().keychain.delete(key),
}));
jest.mock("expo-linking", () => ({
  createURL: () => "gymbooking://",
  openSettings: async () => mockPhone().opened.push("settings"),
  openURL: async (url) =>
    mockPhone().storeOpens
      ? mockPhone().opened.push(url)
      : Promise.reject(new Error("No app can open it")),
}));
jest.mock("expo-haptics", () => ({
  NotificationFeedbackType: { Success: "success", Error: "error" },
  selectionAsync: async () => {},
  notificationAsync: async (type) => mockPhone().haptics.push(type),
}));
jest.mock("expo-intent-launcher", () => ({
  ActivityAction: {
    REQUEST_SCHEDULE_EXACT_ALARM:
      "android.settings.REQUEST_SCHEDULE_EXACT_ALARM",
  },
  startActivityAsync: async (action) => mockPhone().intents.push(action),
}));
jest.mock("expo-task-manager", () => ({
  defineTask: (name, task) => mockPhone().definedTasks.set(name, task),
}));
jest.mock("expo-background-task", () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: async (name) => void mockPhone().tasks.add(name),
  unregisterTaskAsync: async (name) => void mockPhone().tasks.delete(name),
}));

// The phone's streaming fetch, over Node's own HTTP.
jest.mock("expo/fetch", () => ({
  fetch: (url, { headers, signal }) =>
    new Promise((resolve, reject) => {
      const answer = (response) =>
        resolve({
          ok: response.statusCode === 200,
          body: require("node:stream").Readable.toWeb(response),
        });
      const request = require("node:http")
        .get(url, { headers, agent: false }, answer)
        .on("error", reject);
      signal.addEventListener("abort", () => request.destroy());
    }),
}));
