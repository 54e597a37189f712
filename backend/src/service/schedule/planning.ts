export { createClassType } from "./classTypes";
export { addTemplateClass as saveTemplateClass } from "./template";
export { createWeek } from "./weeks";
