/** The phone's durable key-value store. */
export interface Disk {
  read: (key: string) => Promise<string | null>;
  write: (key: string, text: string) => Promise<void>;
  remove: (keys: string[]) => Promise<void>;
  keys: () => Promise<string[]>;
  /** Runs `work` while nothing else, in this tab or another, holds the same name. */
  exclusive: <Result>(name: string, work: () => Promise<Result>) => Promise<Result>;
  /** Calls back when another tab changes the key. */
  watch: (key: string, onChange: () => void) => () => void;
}

export const removeWhere = async (disk: Disk, isUnwanted: (key: string) => boolean) => {
  const unwanted = (await disk.keys()).filter(isUnwanted);
  if (unwanted.length > 0) await disk.remove(unwanted);
};
