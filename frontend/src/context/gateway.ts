import { createContext } from "react";
import { liveGateway } from "../api/alerts";

/** Tests provide the local gateway in its place. */
export const GatewayContext = createContext(liveGateway);
