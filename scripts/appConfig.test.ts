import { execFileSync } from "node:child_process";

let android, ios;

beforeAll(() => {
  const cli = require.resolve("expo/bin/cli");
  const env = { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };
  const json = execFileSync(process.execPath, [cli, "config", "--type", "introspect", "--json"], {
    env,
  });
  ({ android, ios } = JSON.parse(json)._internal.modResults);
});

test("Android asks only for what is used, and removes what libraries would add", () => {
  const permissions = android.manifest.manifest["uses-permission"].map(({ $ }) => $);
  const named = (isRemoved) =>
    permissions
      .filter((each) => (each["tools:node"] === "remove") === isRemoved)
      .map((each) => each["android:name"].split(".").at(-1))
      .sort();
  expect(named(false)).toEqual(["MODIFY_AUDIO_SETTINGS", "VIBRATE"]);
  expect(named(true)).toEqual([
    "ACTIVITY_RECOGNITION",
    "INTERNET",
    "READ_EXTERNAL_STORAGE",
    "RECORD_AUDIO",
    "SYSTEM_ALERT_WINDOW",
    "WRITE_EXTERNAL_STORAGE",
  ]);
});

test("Android backs nothing up, and has room for long lists", () => {
  expect(android.manifest.manifest.application[0].$["android:allowBackup"]).toBe("false");
  expect(android.gradleProperties).toContainEqual({
    type: "property",
    key: "AsyncStorage_db_size_in_MB",
    value: "512",
  });
});

test("iOS has no permission to ask for", () => {
  expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith("UsageDescription"))).toEqual([]);
});
