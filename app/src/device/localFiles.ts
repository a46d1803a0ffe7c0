export interface ChosenFile {
  name: string;
  bytes: number;
  readAsBase64: () => Promise<string>;
}

interface LocalFiles {
  /** Opens the chooser. `onChosen` is not called if the user cancels. */
  choose: (onChosen: (file: ChosenFile) => void) => void;
  saveText: (fileName: string, text: string) => void;
}

/** The files of the user's computer. Null on a phone, where the app does not import. */
export const localFiles: LocalFiles | null = null;
