import { readFileSync } from "node:fs";
import { join } from "node:path";
import { STORED_DATA } from "../src/constants/privacy";

it("docs/privacy.md says what the app says", () => {
  const rows = readFileSync(join(__dirname, "../../docs/privacy.md"), "utf8")
    .split("\n")
    .filter((line) => line.startsWith("|"));
  const cells = rows.slice(2).map((row) =>
    row
      .split("|")
      .slice(1, -1)
      .map((cell) => cell.trim()),
  );
  expect(cells).toEqual(
    STORED_DATA.map(({ what, detail, kept }) => [what, detail, kept]),
  );
});
