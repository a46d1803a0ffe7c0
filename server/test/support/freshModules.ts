import { vi } from "vitest";

// Test files share a process, so that the libraries load once. Each still gets its own copy of this
// project's modules, and so inherits no state from the file before it.
vi.resetModules();
