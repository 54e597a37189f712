import type {
  Announcement,
  ClassType,
  Closure,
  GymClass,
  Substitution,
  TemplateClass,
  Week,
} from "@gym/contract";
import type { Flag, StoredWording } from "../columns";
import type { Signals } from "./signals";

export interface PlanningTables {
  classType: Omit<ClassType, "retired"> & { retired: Flag };
  templateClass: Omit<TemplateClass, "name" | "durationMin" | "regulars">;
  week: Week & { fromTemplate: Flag };
  closure: Omit<Closure, "extendMemberships"> & { extendMemberships: Flag };
  classSession: Omit<
    GymClass,
    "name" | "description" | "freePlaces" | "waiting" | "changeNote"
  > & {
    /** Every change since the class was published that still holds. */
    changeNote: StoredWording | null;
    cancelReason: string | null;
    /** The closure that cancelled the class. Removing that closure puts it back on. */
    closureId: string | null;
    /** The template class that it stands for, which may have been dropped since. */
    templateId: string | null;
    /** Where it was before staff moved this one class. Its regulars have their slots there. */
    movedFromDate: string | null;
    movedFromTime: string | null;
  };
  fixedSlot: {
    id: string;
    memberId: string;
    classTypeId: string;
    weekday: number;
    time: string;
    /** Tells twin classes apart, where the template has two of one type at one time. */
    templateId: string | null;
    active: Flag;
    createdAt: string;
  };
  substitution: Substitution;
  announcement: Announcement;
  /** The weeks that staff have been told are missing, so that they are told once. */
  weekWarning: { startDate: string };
}

export const planningTables: Signals<PlanningTables> = {
  classType: { topic: ["planning", "classes"], everyone: true },
  templateClass: { topic: "planning" },
  week: { topic: "weeks", everyone: true },
  closure: { topic: ["weeks", "closures"], everyone: true },
  classSession: { topic: "classes", class: "id" },
  fixedSlot: { topic: "slots", member: "memberId" },
  substitution: { topic: "planning" },
  announcement: { topic: "gym", everyone: true },
  weekWarning: null,
};
