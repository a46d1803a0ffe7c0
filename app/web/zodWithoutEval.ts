import * as z from "zod";

// Before any schema is made, or zod tries eval, which the content security policy forbids.
z.config({ jitless: true });
