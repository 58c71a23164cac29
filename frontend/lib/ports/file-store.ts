/** Private files that outlive a restart. A path is `folder/name`; `folderFor` names the folder. */
export interface FileStore {
  /** Returns a URI that views can show. */
  save(path: string, bytes: Uint8Array<ArrayBuffer>, mimeType: string): Promise<string>;
  /** The URI of a saved file, or null. Keep paths, not URIs: those change between launches. */
  find(path: string): Promise<string | null>;
  read(path: string): Promise<Uint8Array<ArrayBuffer>>;
  share(path: string, mimeType: string): Promise<void>;
  folders(): Promise<string[]>;
  /** The paths of a folder's files, in the order that they were last saved. */
  list(folder: string): Promise<string[]>;
  /** Removes a file or a whole folder, if it is there. */
  remove(path: string): Promise<void>;
  /** Removes a copy that the camera or a library left in the app's cache, where no wipe looks. */
  removeTemporary(uri: string): Promise<void>;
}
