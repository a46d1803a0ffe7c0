// Delete this file once server/test/support/snapshot.ts imports from restore/.
// eslint-disable-next-line no-restricted-imports
export { reapplyRevocations as repeatRevocations } from "../restore/reapply";
