import { useState } from "react";
import { newIntent, type Send } from "../api/intent";

/** The one thing that a sheet or a form is open to do. */
export function useIntent(): Send {
  return useState(newIntent)[0];
}
