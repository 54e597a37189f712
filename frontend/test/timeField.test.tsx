import { DEFAULT_LOCALE, setLocale } from "@gym/contract";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { TimeField } from "../src/components/TimeField";
import "../src/device/catalogues";
import { phone } from "./support/phone";
import { timePickers } from "./support/timePickers";

// The real icon loads its font after the test has ended.
jest.mock("../src/components/Icon", () => ({ Icon: () => null }));

afterEach(() => {
  setLocale(DEFAULT_LOCALE);
  phone.reset();
});

it.each([
  [24, /18:00/, { android: { is24Hour: true }, ios: { locale: "en-GB" } }],
  [12, /6:00\spm/i, { android: { is24Hour: false }, ios: { locale: "en-US" } }],
])(
  "on a %i-hour clock, the time picker opens once and gives back the gym's time",
  (clock, shown, expected) => {
    setLocale({ language: "en", clock });
    const chosen = [];
    const field = () => (
      <TimeField
        label="Time"
        value="18:00"
        onChange={(time) => chosen.push(time)}
      />
    );
    render(field());
    fireEvent.press(screen.getByText(shown));
    screen.rerender(field());
    const pickers = timePickers();
    expect(pickers).toMatchObject([
      { timeZoneName: "UTC", ...expected[Platform.OS] },
    ]);
    pickers[0].onValueChange({}, new Date("2000-01-01T19:30:00Z"));
    expect(chosen).toEqual(["19:30"]);
  },
);
