import { templateRoutes } from "@gym/contract";
import {
  changeClassType,
  createClassType,
  listClassTypes,
} from "../../service/schedule/classTypes";
import {
  addTemplateClass,
  addTemplateDays,
  changeTemplateClass,
  dropTemplateClass,
  listTemplate,
  replaceTemplateClass,
} from "../../service/schedule/template";
import { endpoints } from "../routing";

export const templateEndpoints = endpoints(templateRoutes, {
  classTypes: ({ scope }) => listClassTypes(scope),
  createClassType: ({ write, body }) =>
    write((tx) => createClassType(tx, body)),
  replaceClassType: ({ write, params, body }) =>
    write(async (tx) => (await changeClassType(tx, params.id, body)).answer),
  changeClassType: ({ confirmed, params, body }) =>
    confirmed((tx) => changeClassType(tx, params.id, body)),
  template: ({ scope }) => listTemplate(scope),
  addTemplateClass: ({ write, body }) =>
    write((tx) => addTemplateClass(tx, body)),
  addTemplateDays: ({ write, body }) =>
    write((tx) => addTemplateDays(tx, body)),
  replaceTemplateClass: ({ confirmed, params, body }) =>
    confirmed((tx) => replaceTemplateClass(tx, params.id, body)),
  changeTemplateClass: ({ confirmed, params, body }) =>
    confirmed((tx) => changeTemplateClass(tx, params.id, body)),
  dropTemplateClass: ({ confirmed, params }) =>
    confirmed(async (tx) => ({
      facts: await dropTemplateClass(tx, params.id, "keep"),
      answer: {},
    })),
  endTemplateClass: ({ confirmed, params }) =>
    confirmed(async (tx) => ({
      facts: await dropTemplateClass(tx, params.id, "end"),
      answer: {},
    })),
});
