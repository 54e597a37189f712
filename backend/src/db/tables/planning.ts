import type { ClassType, GymClass, TemplateClass, Week } from "@gym/contract";
import type { Flag } from "../columns";
import type { Signals } from "./signals";

export interface PlanningTables {
  classType: ClassType;
  templateClass: Omit<TemplateClass, "name">;
  week: Week;
  classSession: Omit<
    GymClass,
    "name" | "description" | "freePlaces" | "waiting"
  >;
  fixedSlot: {
    id: string;
    memberId: string;
    classTypeId: string;
    weekday: number;
    time: string;
    active: Flag;
    createdAt: string;
  };
}

export const planningTables: Signals<PlanningTables> = {
  classType: { topic: "planning" },
  templateClass: { topic: "planning" },
  week: { topic: "weeks", everyone: true },
  classSession: { topic: "classes", class: "id" },
  fixedSlot: { topic: "slots", member: "memberId" },
};
