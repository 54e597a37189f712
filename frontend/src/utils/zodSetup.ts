import { z } from "zod";

// zod tries `new Function` unless told not to, which the web app's Content-Security-Policy forbids.
z.config({ jitless: true });
