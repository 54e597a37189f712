import writeWorkbook from "write-excel-file/node";

export const WORKBOOK =
  "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet";

export const CLEAN =
  "Full name,Email,End date,Sessions left\nInés Muñoz,ines@example.com,2028-01-25,7\nBjörn O’Hara,bjorn@example.com,2028-06-02,0\n";

export const listOf = (count) =>
  `Name,Email\n${Array.from({ length: count }, (_, n) => `Listed ${n},listed${n}@example.com`).join("\n")}`;

/** The arguments of a call that imports this file. */
export function sending(file, { choices, ...query } = {}, headers = {}) {
  const search = new URLSearchParams({
    ...query,
    ...(choices && { choices: JSON.stringify(choices) }),
  });
  return [
    "POST",
    `/members/import?${search}`,
    file,
    { headers: { "content-type": "text/csv", ...headers } },
  ];
}

/** Sheets by name, each a list of rows of plain values. */
export function workbookOf(sheets) {
  const cell = (value) =>
    value instanceof Date ? { value, format: "mm/dd/yyyy" } : value;
  return writeWorkbook(
    Object.entries(sheets).map(([sheet, rows]) => ({
      sheet,
      data: rows.map((row) => row.map(cell)),
    })),
  ).toBuffer();
}

export async function membersByName(desk) {
  const { items } = await desk.get("/members?role=member&limit=200");
  return Object.fromEntries(items.map((member) => [member.fullName, member]));
}

export async function addToTemplate(desk, name, weekday, time) {
  return desk.post("/template", {
    classTypeId: (await desk.classType(name)).id,
    weekday,
    time,
    capacity: 10,
    instructor: `${name} coach`,
    room: `${name} room`,
  });
}
