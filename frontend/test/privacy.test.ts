import { readFileSync } from "node:fs";
import { join } from "node:path";
import { PRIVACY_TOPICS, t } from "@gym/contract";
import { addAllCatalogues } from "@gym/contract/catalogues";

it("docs/privacy.md says what the app says", () => {
  addAllCatalogues();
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
    PRIVACY_TOPICS.map((topic) =>
      ["what", "detail", "kept"].map((part) => t(`privacy.${topic}.${part}`)),
    ),
  );
});
